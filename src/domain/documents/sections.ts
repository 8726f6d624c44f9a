import { DocumentGroup, type DocumentResponse } from '@/http/generated/api.schemas';

export type DocumentSection = DocumentGroup | 'house';

export function getDocumentSection({ houseId, group }: DocumentResponse): DocumentSection {
  return houseId ? 'house' : group;
}

/** By section, then latest date first. A household's own documents lead; a manager's trail. */
export function sortDocuments(
  documents: DocumentResponse[],
  isManager: boolean,
): DocumentResponse[] {
  const groups = Object.values(DocumentGroup);
  const sections: DocumentSection[] = isManager ? [...groups, 'house'] : ['house', ...groups];
  const getIndex = (document: DocumentResponse) => sections.indexOf(getDocumentSection(document));
  const getTime = (document: DocumentResponse) => Date.parse(document.currentVersion.datedOn);
  return [...documents].sort((a, b) => getIndex(a) - getIndex(b) || getTime(b) - getTime(a));
}
