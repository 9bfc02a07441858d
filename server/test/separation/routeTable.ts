import { z } from 'zod';
import type { Route } from '../../src/http';
import type { Json, TestServer } from '../support';

export const staffRoutesOf = (server: TestServer) =>
  server.routes.filter(({ access }) => access !== 'operator' && access !== 'public');

function idPaths(schema: Json, path: string[]): string[] {
  if (schema.format === 'uuid') {
    return [path.join('.')];
  }
  return [
    ...Object.entries(schema.properties ?? {}).flatMap(([key, field]) =>
      idPaths(field, [...path, key]),
    ),
    ...(schema.items ? idPaths(schema.items, [...path, '0']) : []),
    ...(schema.anyOf ?? []).flatMap((option: Json) => idPaths(option, path)),
  ];
}

/** Where a route's own schemas take an id, such as `body.teamIds.0`. */
export function idSlotsOf(route: Route) {
  return (['params', 'query', 'body'] as const).flatMap(part =>
    route[part]
      ? idPaths(z.toJSONSchema(route[part], { io: 'input', unrepresentable: 'any' }), [part])
      : [],
  );
}
