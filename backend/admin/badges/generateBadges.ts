import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { sumBy } from 'es-toolkit';
import { formatCpf } from '../../../domain/cpf';
import type { CommandContext } from '../commandContext';
import { loadEventDocuments, requireEvent } from '../eventData';
import { InputError } from '../inputError';
import { runWithProgress } from '../progress';
import { selectSites } from '../selectLocations';
import { buildBadgeGroups } from './buildBadgeGroups';
import { renderBadges } from './renderBadges';

type BadgeOptions = { event: string; school?: string; cpf?: string; outputFile: string };

export async function generateBadges(
  context: CommandContext,
  options: BadgeOptions,
): Promise<void> {
  const { output } = context;
  const { school, cpf, outputFile } = options;
  const event = await requireEvent(context, options.event);
  const documents = await runWithProgress(output, 'Reading the event', () =>
    loadEventDocuments(context, event.id),
  );
  const allSites = [...documents.sites.values()];
  const sites = school === undefined ? allSites : selectSites(allSites, school);
  const groups = buildBadgeGroups({ event, ...documents }, sites, cpf);
  if (groups.length === 0) {
    const cpfFilter = cpf === undefined ? '' : ` for CPF ${formatCpf(cpf)}`;
    const schoolFilter = school === undefined ? '' : ` at "${school}"`;
    throw new InputError(
      `Event "${event.id}" has no confirmed assignment${cpfFilter}${schoolFilter}`,
    );
  }

  await mkdir(dirname(outputFile), { recursive: true });
  const pageCount = await runWithProgress(output, 'Rendering pages', (onProgress) =>
    renderBadges(event, groups, createWriteStream(outputFile), onProgress),
  );
  const badgeCount = sumBy(groups, ({ badges }) => badges.length);
  output.log(`Wrote ${outputFile} (badges: ${badgeCount}, pages: ${pageCount})`);
}
