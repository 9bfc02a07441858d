import type { Buffer } from 'buffer';
import { streamDecode, streamEncode } from 'dns-packet';

/** A router's DNS service, answering reverse lookups from its table of address to name. */
export const dnsAnswering = (names: Record<string, string>) => (request: Buffer) => {
  const { id, questions = [] } = streamDecode(request)!;
  const answers = questions.flatMap(({ name }) => {
    const data = names[name.split('.').slice(0, 4).reverse().join('.')];
    return data ? [{ type: 'PTR' as const, name, data }] : [];
  });
  return streamEncode({ type: 'response', id, questions, answers });
};
