import type { SampleContext } from './sampleGames';

export interface ScenarioContext extends SampleContext {
  parameters: URLSearchParams;
  getNumberParameter(name: string, defaultValue: number): number;
}

export interface Scenario {
  fill?(context: ScenarioContext): void;
  /** Statements that match `pattern` throw `message`, as SQLite would. */
  failure?: { pattern: RegExp; message: string };
}
