import { deburr } from 'es-toolkit';
import { generateBadgeCode, type RandomInt } from '../../domain/badgeCode';
import { appendCpfCheckDigits } from '../../domain/cpf';
import type { StaffUser } from '../../domain/documents';

export const TEST_PASSWORD = 'sineta2468';

const GIVEN_NAMES = `Adriana Álvaro Ana André Antônio Beatriz Bruno Camila Carlos Cláudia Daniel
  Débora Eduardo Elaine Fábio Fernanda Gabriel Helena Igor Jéssica João José Juliana Larissa
  Letícia Lucas Luíza Marcelo Márcia Maria Natália Otávio Patrícia Paulo Rafael Renata Sérgio
  Simone Tiago Vânia`.split(/\s+/);

const SURNAMES = `Almeida Alves Andrade Araújo Barbosa Batista Brandão Cardoso Carvalho Castro
  Conceição Costa D'Ávila Dias Falcão Ferreira Freitas Gomes Gonçalves Guimarães Lima Lopes
  Magalhães Martins Melo Mendes Monteiro Moreira Nascimento Nogueira Oliveira Pereira Ramos
  Ribeiro Rocha Santos Silva Simões Souza Teixeira`.split(/\s+/);

/** A staff user whose `hasPassword` is true signs in with `TEST_PASSWORD`. */
export type Person = StaffUser & { badgeCode: string };

/** Returns a generator of invented people, with no name, CPF or badge code repeated. */
export function createPersonGenerator(randomInt: RandomInt, idPrefix: string): () => Person {
  const usedValues = new Set<string>();
  let personCount = 0;

  function generateUnique(generateValue: () => string): string {
    let value = generateValue();
    while (usedValues.has(value)) value = generateValue();
    usedValues.add(value);
    return value;
  }

  function generateName(): string {
    const surname = SURNAMES[randomInt(SURNAMES.length)];
    const otherSurnames = SURNAMES.filter((other) => other !== surname);
    return [
      GIVEN_NAMES[randomInt(GIVEN_NAMES.length)],
      surname,
      otherSurnames[randomInt(otherSurnames.length)],
    ].join(' ');
  }

  return () => {
    personCount += 1;
    const name = generateUnique(generateName);
    const mailbox = deburr(name).toLowerCase().replaceAll("'", '').replaceAll(' ', '.');
    return {
      id: `${idPrefix}-staff-${personCount}`,
      authId: `${idPrefix}-auth-${personCount}`,
      name,
      cpf: generateUnique(() => appendCpfCheckDigits(String(randomInt(1e9)).padStart(9, '0'))),
      email: `${mailbox}@${idPrefix}.example`,
      hasPassword: true,
      active: true,
      badgeCode: generateUnique(() => generateBadgeCode(randomInt)),
    };
  };
}
