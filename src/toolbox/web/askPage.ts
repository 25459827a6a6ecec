import { z } from 'zod';
import { newId } from '@/helpers/newId';
import { pageScript } from '@/toolbox/web/pageScript';
import type { Command, PageDriver, View } from '@/toolbox/web/types';
import { viewSchema } from '@/toolbox/web/types';

/** Well above the longest that the script waits for late content. */
const PATIENCE_MS = 10_000;

const replySchema = z.object({ id: z.string(), view: viewSchema.nullable() });

const readReply = (message: unknown): z.infer<typeof replySchema> | null => {
  try {
    return replySchema.parse(JSON.parse(z.string().max(1000).parse(message)));
  } catch {
    return null;
  }
};

/** Null if the page fails or stays silent, or the work is cancelled. Other messages are ignored. */
export const askPage = (
  page: Omit<PageDriver<unknown>, 'shoot'>,
  command: Command,
  signal: AbortSignal,
): Promise<View | null> =>
  new Promise((resolve) => {
    if (signal.aborted) return resolve(null);
    const id = newId();
    const finish = (view: View | null): void => {
      clearTimeout(timer);
      stopListening();
      signal.removeEventListener('abort', giveUp);
      resolve(view);
    };
    const giveUp = (): void => finish(null);
    const timer = setTimeout(giveUp, PATIENCE_MS);
    const stopListening = page.listen((message) => {
      const reply = readReply(message);
      if (reply?.id === id) finish(reply.view);
    });
    signal.addEventListener('abort', giveUp);
    page.run(pageScript(command, id));
  });
