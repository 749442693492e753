import { toInstant } from '@finlit/shared/time/units';
import type { Feature } from '../feature';
import { guardianJobOfOldRelease, guardianLetters } from './guardian-email';
import { upholdRefusals } from './refusals';
import { selectRequirements } from './requirements';
import { consentRoutes } from './routes';
import { refusalUpgrades } from './upgrades';

export const consentFeature: Feature = {
  upgrades: refusalUpgrades,
  routes: consentRoutes,
  jobs: [guardianJobOfOldRelease],
  letters: guardianLetters,

  async erasePerson(work, { id }) {
    const { tx } = work;
    await upholdRefusals(work, id);
    const consents = await tx.selectFrom('consents').select('id').where('userId', '=', id).execute();
    for (const consent of consents)
      await tx.deleteFrom('consentDecisions').where('consentId', '=', consent.id).execute();
    await tx.deleteFrom('consents').where('userId', '=', id).execute();
  },

  async exportPerson(db, { id }) {
    const rows = await selectRequirements(db)
      .innerJoin('consents', 'consents.subjectId', 'rule.id')
      .leftJoin('consentDecisions as decisions', 'decisions.consentId', 'consents.id')
      .leftJoin('consentTexts', 'consentTexts.id', 'decisions.textId')
      .select(['consents.guardianEmail', 'decision', 'method', 'guardianName', 'text', 'decisions.createdAt'])
      .where('consents.userId', '=', id)
      .execute();
    return {
      guardianConsent: rows.map(
        ({ title, guardianEmail, guardianName, decision, method, text, createdAt }) => ({
          title,
          guardianEmail,
          guardianName,
          decision,
          method,
          text,
          decidedAt: toInstant(createdAt),
        }),
      ),
    };
  },
};
