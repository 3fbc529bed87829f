const REPLACEMENTS: [RegExp, string][] = [
  // Sound labels and speaker marks
  [/\[[^\]]{0,40}\]|>>|^- |\b[A-Z]{5,20}(?: [A-Z]{2,20})?:/g, ' '],
  [/\s+/g, ' '],
  [/’/g, "'"],
  [/ ?-- ?| - /g, ' — '],
  [/["“”]/g, ''],
  // Contractions
  [/\b(of|to|in|on|from|by|with|at|has) it's\b/g, '$1 its'],
  [/\b(that|it|there|what|here|who)'s\b(?! (?:been|got)\b)/gi, '$1 is'],
  [/\b(they|we|you|there)'re\b/gi, '$1 are'],
  [/\bgonna\b/gi, 'going to'],
  [/(?<!\b(?:we|you|they|I) )\b(is|are) going to be\b(?! able)/g, '$1'],
  [/(?<!\b(?:we|you|they|I) )\b(?:is|are) going to\b(?! (?:the|a|an)\b)/g, 'will'],
  // Filler
  [/ ?(?:\.\.\.|…)/g, ' —'],
  [/,? ?\b(?:u+[mh]+|erm?|kinda|sorta|if you will|so to speak|by definition|of course)\b,?/gi, ''],
  [/,? ?(?<!\b(?:if|do|when|that|what|as|once) )\byou know\b(?! (?:that|how|what)\b),?/gi, ''],
  [/^I mean\b,?|, I mean,/gi, ''],
  [
    /,? ?(?<!not |n't )\b(?:basically|actually|essentially|literally|really|simply|obviously|in fact|in essence|pretty much)\b,?/gi,
    '',
  ],
  [/\b(is|are|means|can|which|that|it) (?:just|nothing but|nothing more than)\b(?! as\b)/gi, '$1'],
  [/, (?:again|then|though|however|remember|therefore|in general|on the other hand),/gi, ''],
  [/\b(is|are|was|were|to|can|you|we|it|they|that|just|and|of) (?:sort|kind) of\b/gi, '$1'],
  // A stammer: "the the", "of a, of a"
  [/\b(\p{L}{1,4}(?: \p{L}{1,5})?)(?:,? \1(?![\p{L}'-]))+/gu, '$1'],
  [/\b(an? \p{L}+(?: \p{L}+)?) \1\b/gu, '$1, $1'],
  [
    /^(?:\s*(?:and|so|but|now|well|ok|okay|all ?right|right,|then|again|remember|yeah)(?![\w-]),?)+/i,
    '',
  ],
  [/(?:,|(?<!\b(?:the|a|is|to|are))) (?:all right|right|ok|okay)[.?]?$/i, '.'],
  // Ways to introduce a name
  [/\bso-called /g, ''],
  [
    /\bwhat (?:we|I|you|they|people|\p{L}+s) (?:\p{L}+ly |often |would |like to )?(?:call|refer to as)\b/giu,
    'what is called',
  ],
  [/\b(?:(?:known|referred to|called) as|termed)\b/gi, 'called'],
  [/\b(?:something|this thing|a thing) (?:that is )?called\b/gi, 'what is called'],
  [/\b(is|are) what (?:is|are) (?:\p{L}+ )?called\b/giu, '$1 called'],
  [/,? which (?:is|are) called\b/g, ' called'],
  [/\b(is|are|means|called|as),(?= [^,]{25})/g, '$1'],
  [/\ba (?=[aeio][a-z]{2})(?!one|onc|eu|and|are)/g, 'an '],
];

/** Removes the filler of a spoken sentence, and gives each way to introduce a name one wording. */
export function toWrittenWording(speech: string): string {
  return REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    speech,
  ).trim();
}
