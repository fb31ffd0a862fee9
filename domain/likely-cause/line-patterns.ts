// These patterns describe how diagnostics are worded, not the messages of particular tools.

function joinPatterns(...patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map(({ source }) => source).join('|'));
}

function joinPatternsIgnoringCase(...patterns: RegExp[]): RegExp {
  return new RegExp(joinPatterns(...patterns), 'i');
}

/** The name of a monorepo task or a Compose service, or Yarn's message number. */
export const SOURCE_TAG =
  /^(?:[@\w/.-]+[: ](?:build|(?:post)?install):|[a-z][\w-]*-\d+ +\||➤ YN\d+:)(?: |$)/;
/** A tag that a tool puts on every line of its error report. */
export const REPORT_TAG = /^(?:(?:[a-z-]+ (?:ERR!|ERROR)|npm error|\[ERROR\])(?: stack)?(?: |$))+/;
export const DECORATION = /^[\s│┌╰╭─▶├└·*]+/;

export const TRACE = joinPatternsIgnoringCase(
  // Stack frames.
  /^(?:at |from \S+:\d|File ".*", line \d|#\d+ |\d+: +(?:0x|\S+::)|\.\.\. \d+ |\(\w+ [\d.]+\) )/,
  /^\S+:\d+:in [`'][^']*'$|^(?:required|imported|included|linked) (?:by|from)\b/,
  // Source excerpts and echoed commands.
  /^(?:[>→]? *\d+ *[|│▕]|\||-->|\^|(?:throw|raise|return|const|if) .*[(;]|(?:\$|\+{1,2}) |> \S+@\S+ )/,
);
/** Python prints the source line below each frame. */
export const PYTHON_FRAME = /^File ".*", line \d/;

export const ADVICE = joinPatternsIgnoringCase(
  /^(?:= )?(?:note|help|hint|tip)\b|^https?:\S+$|complete log|error reference/,
  /^\W?(?:see|learn more|read more|for (?:more|further|help)|visit|try|(?:re-?)?run|you (?:can|may)|if you|to (?:see|fix|enable)|check the)\b/,
  // Properties of an error object.
  /^(?:code|errno|syscall|path|cwd|signal)\b:? \S+$|^(?:command|arguments):? (?:sh )?-c /,
);

/** Starts the help text that a tool prints when it is called wrongly. */
export const USAGE = /^usage:/i;

export const WARNING = joinPatternsIgnoringCase(
  /^\W{0,4}(?:[\w:-]+[ :])?(?:warn(?:ing)?|notice|deprecat\w+)\b|^(?:w: |⚠)|\wwarning: /,
  /(?:level"?[=:]"?|\[|\dZ?[:)\]]* +|: )warn(?:ing)?\b/,
  // BuildKit's Dockerfile checks.
  /^\d+ warnings? found|^- \w+: .*\(line \d+\)$/,
);

export const PROGRESS = joinPatternsIgnoringCase(
  /^\W{0,4}(?:\w+ )?(?:info|debug)\b|(?:level"?[=:]"?|\[|\dZ?\]? +)(?:info|debug|notice|log)\b/,
  /^[✓✔√ℹ]|^(?:get|hit|ign):\d|^[([]\d+\/\d+[)\]] |^traceback /,
  /^(?:- |go: )?(?:download|install|compil|collect|fetch|build|check|unpack|select|prepar|resolv|generat|creat|copy|us|load|runn|start|extract|sett|process|read|updat|clon|pull|transform|render)ing (?:[^:]*$|.*\.\.\.)/,
);

/** Reports that something else failed. */
export const WRAPPER = joinPatternsIgnoringCase(
  /\bexit(?:ed)?(?: with)?(?: error| exit)? (?:code|status):? \(?(?!137)\d|\bexited \(\d|non-zero|returned (?:an )?(?:error code|status)|returned \d+ exit/,
  /(?:did not|didn't) (?:complete|run|exit) successfully|\*\*\* \[.{1,80}\] Error \d|\bexiting (?:due to|now)/,
  /\b(?:build|compilation|command|script|task|process|install(?:ation)?) (?:has )?(?:failed|failure|errors?|terminated|aborted)(?: occurred)?(?:\W*$| with | in \d| because of | for )/,
  /\b(?:failed to|could not) (?:compile|build)(?:\W*$| [`\w])|\bfailed (?:for task|to run custom|building|with errors)/,
  /\b\d+ (?:previous )?(?:errors?|problems?)\b|\berrors? occurred\b[^:]{0,160}(?::?$|: http)|\b(?:see|errors?) above\b|\baborted!$/,
  // A label with at most a subject or an error code.
  /^\W*(?:error|fatal|failed|caused by)\W{0,4}[\w-]*$|^(?:\S+ +){1,2}(?:failed|error)\W*$/,
);

/** Announces the cause, as does a line that reports a failure and ends in a colon. */
export const HEADING = joinPatternsIgnoringCase(
  /^(?:failed to compile|what went wrong|problem \d|in \S+ line \d|error: [\w-]+$|error in \S+)/,
  /aborted!$|panicked at \S+$/,
);

/** The case distinguishes a label or an exception class from the same word in a sentence. */
export const ERROR_LABEL = joinPatterns(
  /\b(?:[Ee]rror|[Ff]atal|panic|emerg)(?:[:\]["]|$| [A-Z]+\d+\b)|\b(?:ERROR|FATAL|CRITICAL|ERR_\w+)\b/,
  /^(?:error |Error (?:response|while|in|at|from)\b|[Ee]: |[✖✗✘×❌⨯])|\d +error /,
  /\w(?:Error|Exception)\b[\])]?(?::| \[| \(|$)|(?:^|\()(?:\w+(?:\.|::))+[A-Z]\w+(?:: |\))/,
);

/** Introduces the next link in a chain of causes. */
export const CHAINED_CAUSE = /^(?:caused by|\[cause\]|--->):? \S/i;

/** A source position, followed by a message. */
export const LOCATION = /\w\.\w{1,6}(?::\d+(?::\d+)?|\(\d+,\d+\)|:\[\d+,\d+\]):? +\S+ \S/;

/** Says which action failed, but not why. */
export const FAILED_ACTION = /\b(?:fail(?:ed|s|ure)?|cannot|can't|could ?n[o']t|unable to)\b/i;

/** Says what is wrong: something is absent, malformed, contradictory or refused. */
export const DEFECT = joinPatternsIgnoringCase(
  /\bnot (?:be )?(?:found|exist|defined|set|installed|supported)\b|\bno (?:such|module|matching)\b/,
  /\b(?:cannot|can't|could ?n[o']t|unable to|failed to) (?:find|resolve|locate|reach|connect|determine|detect|parse)\b/,
  /\b(?:missing|required|requires|too (?:many|large|long|old))\b/,
  /\b(?:invalid|incorrect|incompatible|illegal|malformed|bad|mismatch\w*|conflict\w*|duplicate|outdated|expired|exceeded)\b/,
  /\bun(?:known|defined|resolved|expected|supported|recognized|satisfiable|authorized|reachable|healthy|available|terminated)\b/,
  /\b(?:denied|refused|rejected|forbidden|timed out|authentication failed)\b/,
);

/** A negation or a condition, which harmless sentences have too. */
export const POSSIBLE_DEFECT =
  /(?<!could )\bnot\b|\b(?:does|do|did|is|are|was|has)n't\b|\b(?:no|without|must|needs?|only|but|already|expected)\b/i;

/** An operating system error ends a chain of causes. */
export const SYSTEM_ERROR = joinPatternsIgnoringCase(
  /no space left|no such file|permission denied|read-only file|exec format|: (?:command )?not found$|\bld: /,
  /out of ?memory|allocate memory|memory size|\bkilled\b|sigkill|segmentation fault|illegal instruction/,
  /connection (?:refused|reset|timed out)|no route to host|(?:address|port is) already|name resolution|resolve host/,
);
