import type { Prompt } from '@/lib/ai/prompts';

export interface AiCall {
  key: string;
  signal: AbortSignal;
}

export interface AiClient {
  /** The model's whole reply. It rejects with an `AiError`, and at once when the signal aborts. */
  generate(prompt: Prompt, call: AiCall): Promise<string>;
}
