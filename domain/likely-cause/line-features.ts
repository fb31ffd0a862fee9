/** What a line is, as far as its own text shows. Only a `message` can be the cause. */
export type LineKind = 'blank' | 'context' | 'warning' | 'progress' | 'wrapper' | 'message';

export interface LineFeatures {
  kind: LineKind;
  /** How much the text reads like a diagnostic. 0 for any other kind than `message`. */
  score: number;
  hasErrorLabel: boolean;
  /** The line announces that the next message is the cause. */
  isHeading: boolean;
}

function matchAny(...patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map(({ source }) => source).join('|'), 'i');
}

/** Tags that a tool puts on every line of a report, so they say nothing about one line. */
const REPORT_TAG =
  /^(?:(?:npm|gyp|node-pre-gyp|mise) (?:error|ERR!|ERROR)(?: stack)?(?: |$)|\[ERROR\](?: |$))+/;
/** A monorepo task's or a Compose service's name. */
const SOURCE_TAG =
  /^(?:[@\w/.-]+:(?:build|install|postinstall)[\w-]*:|[\w./@-]+ (?:build|(?:post)?install):|[a-z][\w-]*-\d+ +\|)(?: |$)/;
const DECORATION = /^[\s│╰╭─▶├└➤*]+/;

const CONTEXT = matchAny(
  // Stack frames.
  /^(?:at |from \S+:\d|File ".*", line \d|#\d+ |\d+: +(?:0x|\S+::)|\.\.\. \d+ |\(\w+ [\d.]+\) )/,
  /^\S+:\d+:in [`'][^']*'$/,
  // Source excerpts.
  /^(?:>? ?\d+ *[|│]|\||-->|\^|(?:throw|raise|return) )/,
  // Advice and references.
  /^(?:= )?(?:note|help|hint|tip|usage)\b|^(?:see|learn more|read more|for (?:more|further|help)|visit|try|(?:re-?)?run|you (?:can|may)|if you|to (?:see|fix|enable)|check the)\b/,
  /^https?:\S+$|complete log|^(?:code|errno|syscall|path|cwd|command|signal|stack)\b:? (?!not\b)/,
  // Echoed commands.
  /^(?:\$|\+{1,2}) |^> \S+@\S+ /,
);
const WARNING =
  /^\W{0,4}(?:[\w:-]+[ :])?(?:warn(?:ing)?|notice|deprecat\w+)\b|^(?:[wW]: |⚠)|[:)] warning\b|level"?[=:]"?warn|\[warn(?:ing)?\]|\w+Warning: |\d:? +warn(?:ing)?\b/i;
const PROGRESS = matchAny(
  /^\W{0,4}(?:info|debug)\b|level"?[=:]"?(?:info|debug)|\[(?:info|debug|notice)\]|\dZ? +(?:info|debug|log)\b/,
  /^[✓✔√]|^(?:get|hit|ign):\d|^\(\d+\/\d+\) /,
  /^(?:- )?(?:download|install|compil|collect|fetch|build|check|unpack|select|prepar|resolv|generat|creat|copy|us|load|runn|start|extract|sett|process|read|updat|clon|pull|transform|render)ing [^:]*(?:$|\.\.\.)/,
);

const WRAPPER = matchAny(
  /\bexit(?:ed)?(?: with)?(?: error| exit| non-zero)? (?:code|status):? \(?(?!137)\d|\bexited \(\d|non-zero (?:exit|code|status)|returned (?:an )?error code|returned \d+ exit/,
  /(?:did not|didn't) (?:complete|run|exit) successfully(?!.*(?:memory|SIGKILL))|\*\*\* \[.*\] Error \d/,
  /\b(?:build|compilation|command|script|task|process|install(?:ation)?) (?:has )?(?:failed|failure|errors?|terminated|aborted)(?: occurred)?(?:\W*$| with | in \d| because of | for )/,
  /\b(?:failed to|could not) (?:compile|build)(?:\W*$| [`\w])|\bfailed (?:for task|to run custom)|\bfailed building\b/,
  /\b\d+ (?:previous )?(?:errors?|problems?)\b|\berrors? (?:occurred|during|while) \D*:$|\b(?:see|errors?) above\b|\baborted!$/,
  // A label with nothing but an error code.
  /^\W*(?:error|fatal|failed|caused by)\W*(?:[\w-]+)?$/,
);
const HEADING = /:$|^(?:failed to compile|problem \d|error: [\w-]+$|in \S+ line \d)|aborted!$/i;

const ERROR_LABEL = matchAny(
  /(?:^|[\s:[("=])(?:error|fatal|panic|critical|emerg|err)(?:[\s:\]!["]|$)/,
  /\w(?:error|exception)\b[\])]?(?::| \[| \()|\bERR_\w|^(?:e: |[✖✗✘×❌⨯])/,
);
/** A source position, followed by a message. */
const LOCATION = /\w\.\w{1,6}(?::\d+(?::\d+)?|\(\d+,\d+\)|:\[\d+,\d+\]):? +\S+ \S|^\d+:\d+ +error/i;
/** Says which action failed, but not why. */
const EFFECT = /\b(?:fail(?:ed|s|ure)?|cannot|can't|could ?n[o']t|unable to|problem)\b/i;
/** Says what is wrong. */
const REASON = matchAny(
  /\bnot (?:be |been )?(?:found|defined|set|installed|supported|allowed|permitted|available|assignable|exported|compatible|valid|in|an?|up to date)\b/,
  /\b(?:cannot|can't|could ?n[o']t|unable to|failed to) (?:find|resolve|locate|reach|connect|determine|detect|parse)\b/,
  /\b(?:does|do|did) ?n[o']t (?:exist|match|satisfy|contain|provide|have|support)\b|\bno (?:such|matching|module|\w+ (?:found|named|specified))\b|\b(?:has|have) no\b/,
  /\b(?:missing|required?|requires|must|needs|only|invalid|unknown|undefined|unresolved|unexpected|expected|unsupported|unrecognized|unsatisfiable|incompatible|mismatch|conflict(?:s|ing)?|duplicate|outdated|expired|exceeded|already|too (?:many|large|long|old)|but)\b/,
  /\b(?:denied|refused|unauthorized|forbidden|unreachable|timed out|timeout|authentication failed|reset by)\b/,
);
/** An operating system error ends a chain of causes. */
const SYSTEM_ERROR = matchAny(
  /no space left|no such file|permission denied|read-only file|exec format|: (?:command )?not found$/,
  /out of memory|allocate memory|memory size|\bkilled\b|sigkill|segmentation fault|illegal instruction/,
  /connection (?:refused|reset|timed out)|no route to host|(?:address|port is) already|name resolution|resolve host/,
);

const WEIGHTED_FEATURES: [pattern: RegExp, weight: number][] = [
  [ERROR_LABEL, 4],
  [LOCATION, 4],
  [EFFECT, 2],
  [REASON, 4],
  [SYSTEM_ERROR, 4],
];

export function getLineFeatures(text: string): LineFeatures {
  const taggedText = text.replace(SOURCE_TAG, '').trimStart();
  const content = taggedText.replace(REPORT_TAG, '').replace(DECORATION, '');
  const kind = getLineKind(content);
  const isMessage = kind === 'message';
  const tagScore = REPORT_TAG.test(taggedText) ? 3 : 0;
  const score = WEIGHTED_FEATURES.reduce(
    (sum, [pattern, weight]) => (isMessage && pattern.test(content) ? sum + weight : sum),
    isMessage && !ERROR_LABEL.test(content) ? tagScore : 0,
  );
  return {
    kind,
    score,
    hasErrorLabel: ERROR_LABEL.test(taggedText),
    isHeading:
      HEADING.test(content) && (kind === 'wrapper' || score > 0 || /wrong|^in /i.test(content)),
  };
}

function getLineKind(content: string): LineKind {
  if (!/[a-z]/i.test(content)) return 'blank';
  if (CONTEXT.test(content)) return 'context';
  if (WARNING.test(content)) return 'warning';
  if (WRAPPER.test(content)) return 'wrapper';
  if (PROGRESS.test(content)) return 'progress';
  return 'message';
}
