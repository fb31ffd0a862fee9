import { DETAIL_SCENARIOS } from './detail-scenarios';
import { LOG_SCENARIOS } from './log-scenarios';
import { OVERVIEW_SCENARIOS } from './overview-scenarios';
import type { Scenario, ScenarioContext } from './scenario';
import { SETUP_SCENARIOS } from './setup-scenarios';

const SCENARIOS: Record<string, Scenario> = {
  ...SETUP_SCENARIOS,
  ...OVERVIEW_SCENARIOS,
  ...DETAIL_SCENARIOS,
  ...LOG_SCENARIOS,
};

export async function runScenario(name: string, context: ScenarioContext): Promise<void> {
  const scenario = SCENARIOS[name];
  if (!scenario) {
    throw new Error(`Unknown scenario "${name}". Known: ${Object.keys(SCENARIOS).join(', ')}`);
  }
  await context.services.initialize();
  await scenario(context);
}
