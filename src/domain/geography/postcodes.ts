import type { Departement, ReferenceData } from '@/api/generated/schema';

type Geography = Pick<ReferenceData, 'departements' | 'postcodeExceptions'>;

interface DepartementCandidate {
  departement: Departement;
  /** The communes that lie in this departement although the postcode has another prefix. */
  communes: string[];
}

const POSTCODE_PATTERN = /^\d{5}$/;
const FIRST_HAUTE_CORSE_POSTCODE = '20200';

function getPrefixDepartementCode(postcode: string): string {
  if (postcode.startsWith('20')) return postcode < FIRST_HAUTE_CORSE_POSTCODE ? '2A' : '2B';
  return postcode.slice(0, postcode.startsWith('97') ? 3 : 2);
}

export function findDepartement(geography: Geography, code: string): Departement | undefined {
  return geography.departements.find((departement) => departement.code === code);
}

/**
 * Lists the departements that `postcode` serves: none when it is unknown or outside the CEE scheme,
 * and two when the user must choose by commune.
 */
export function listPostcodeDepartements(
  geography: Geography,
  postcode: string,
): DepartementCandidate[] {
  if (!POSTCODE_PATTERN.test(postcode)) return [];
  const createCandidates = (code: string, communes: string[]): DepartementCandidate[] => {
    const departement = findDepartement(geography, code);
    return departement ? [{ departement, communes }] : [];
  };
  const prefixCandidates = createCandidates(getPrefixDepartementCode(postcode), []);
  const exception = geography.postcodeExceptions.find((entry) => entry.postcode === postcode);
  if (!exception) return prefixCandidates;
  const exceptionCandidates = createCandidates(exception.departement, exception.communes);
  return exception.isShared ? [...prefixCandidates, ...exceptionCandidates] : exceptionCandidates;
}

type DepartementResolution =
  | { departement: Departement; error?: undefined }
  | {
      departement?: undefined;
      error: 'unknown_postcode' | 'departement_required' | 'departement_mismatch';
    };

/** Resolves the departement of a project. `chosenCode` is required only for a shared postcode. */
export function resolveDepartement(
  geography: Geography,
  postcode: string,
  chosenCode?: string | null,
): DepartementResolution {
  const candidates = listPostcodeDepartements(geography, postcode);
  const [firstCandidate] = candidates;
  if (!firstCandidate) return { error: 'unknown_postcode' };
  if (!chosenCode) {
    return candidates.length === 1
      ? { departement: firstCandidate.departement }
      : { error: 'departement_required' };
  }
  const chosen = candidates.find(({ departement }) => departement.code === chosenCode);
  return chosen ? { departement: chosen.departement } : { error: 'departement_mismatch' };
}
