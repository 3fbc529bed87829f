import { listAncestors } from './link-blocks';
import type { Block } from './types';

const BOOK_SECTION =
  /^(?:(?:table of )?contents|references|bibliography|index|acknowledge?ments?.*|preface|further reading|see also|competing interests|authors.? contributions|exercises):?$/i;
const COURSE_SECTION =
  /^(?:(?:learning )?objectives|(?:\w+ )?learning (?:outcomes|goals)|(?:(?:course|class|lecture|today.s) )?(?:agenda|outline|roadmap|syllabus|logistics)|(?:course|class|today.s) (?:plan|schedule|topics|policies|overview)|course (?!of )\w+|about me|instructors?|teaching (?:assistants|staff|team)|today|announcements?|reminders?|grading(?: .*polic\w+)?|housekeeping(?: \w+)?|text ?books?|homework|assignments?|readings?|office hours|(?:next|last) (?:steps|part|time|week|class|lecture)):?$/i;

const LINK_ONLY = /^(?:\[[^\]]+\]\([^)]+\)|\W*https?:\S+(?: \S+)?)$/;
const TASK = /^\[[ xX]\] /;
const CREDIT =
  /©|\ball rights reserved\b|\bcourtesy of\b|\bused with permission\b|\bcopyright restrictions\b|\bcreative commons licen[sc]e\b|^(?:image|photo|figure|picture|video)s? (?:by|from|credits?|source)\b|^sources?: /i;
const APPOINTMENT =
  /\boffice hours?\b|\bdue (?:date|on|by|next|(?:mon|tues|wednes|thurs|fri|sun)day)\b.*\d ?[ap]m\b/i;
const MAX_NOTICE_LENGTH = 300;

/** The list under an exercise holds options, most of them wrong. */
function isQuizOption({ parent, marker }: Block): boolean {
  if (!parent || parent.children.length < 2 || !/[?？]$/.test(parent.text)) return false;
  return marker === 'letter' || (parent.marker === 'number' && parent.children.length > 2);
}

/** Whether the block teaches nothing: a link, a credit, course administration or back matter. */
export function isApparatus(block: Block): boolean {
  const title = [block, ...listAncestors(block)].find(({ kind }) => kind === 'heading')?.text ?? '';
  return (
    LINK_ONLY.test(block.excerpt) ||
    TASK.test(block.excerpt) ||
    (block.text.length <= MAX_NOTICE_LENGTH &&
      (CREDIT.test(block.text) || APPOINTMENT.test(block.text))) ||
    isQuizOption(block) ||
    BOOK_SECTION.test(title) ||
    COURSE_SECTION.test(title)
  );
}
