import type { Probes } from '../probe';
import type { World } from '../world';

const allowed = ['staff'] as const;
const upload = (text: string) => ({ allowed, call: () => ({ file: Buffer.from(text) }) });

const earlierImport = {
  allowed,
  async call({ server }: World) {
    const row = {
      id: 'earlier',
      kind: 'people',
      created: 0,
      updated: 0,
      unchanged: 0,
      createdAt: server.clock.now(),
    } as const;
    await server.context.db.deleteFrom('imports').execute();
    await server.context.db.insertInto('imports').values(row).execute();
    return { params: { id: row.id } };
  },
};

export const probes: Probes = {
  'POST /imports/schools': upload('Name,City,Time zone\nGarfield High,Seattle,Pacific'),
  'POST /imports/people': upload('Name,Email,Role\nDana Reyes,dana@example.org,volunteer'),
  'POST /imports/postings': upload(
    'Title,Employer,Location,Type,Link\nTeller,Elm Bank,Troy,job,https://example.org/teller',
  ),
  'GET /imports': { allowed },
  'GET /imports/progress': { allowed },
  'GET /imports/terms': { allowed },
  'GET /imports/:id': earlierImport,
  'POST /imports/:id/invitations': earlierImport,
};
