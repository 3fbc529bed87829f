const LINK = /https?:\/\/\S+|\b[\w-]+(\.[\w-]+)*\.[a-z]{2,}\/\S*/i;

/** Finds the link in typed or shared text, and adds a missing scheme. */
export function findVideoLink(text: string): string | null {
  const link = LINK.exec(text)?.[0];
  if (!link) return null;
  return /^https?:/i.test(link) ? link : `https://${link}`;
}
