import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { extractReasoningMiddleware, generateText, wrapLanguageModel } from 'ai';

/** Below the app's 15 s timeout, so the app always receives the server's own failure reply. */
const MODEL_TIMEOUT_MS = 12_000;

export interface ModelSettings {
  url: string;
  name: string;
  key?: string;
  timeoutMs?: number;
}

export interface ModelRequest {
  system: string;
  messages: { role: 'user' | 'assistant'; content: string }[];
  maxOutputTokens: number;
}

export interface ModelClient {
  /** A reply that `maxOutputTokens` truncated ends with an ellipsis. */
  generateReply(request: ModelRequest): Promise<string>;
}

export function createModelClient(settings: ModelSettings): ModelClient {
  const provider = createOpenAICompatible({
    name: 'model',
    baseURL: settings.url,
    apiKey: settings.key,
  });
  const model = wrapLanguageModel({
    model: provider.chatModel(settings.name),
    // Self-hosted reasoning models put a <think> block before their reply.
    middleware: extractReasoningMiddleware({ tagName: 'think' }),
  });
  return {
    async generateReply(request) {
      const { text, finishReason } = await generateText({
        ...request,
        model,
        maxRetries: 0,
        abortSignal: AbortSignal.timeout(settings.timeoutMs ?? MODEL_TIMEOUT_MS),
      });
      const isTruncated = finishReason === 'length' && text.trim() !== '';
      return isTruncated ? `${text}…` : text;
    },
  };
}
