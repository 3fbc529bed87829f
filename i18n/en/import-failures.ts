/** Why a source made no cards, by its `failureCode`. */
export const importFailureMessages = {
  not_enough_content: {
    title: 'Not enough content',
    message: 'Riffle needs at least 200 characters of text to write questions.',
  },
  generation_failed: {
    title: 'Too few facts to ask about',
    message:
      "Riffle couldn't write five good questions from this. Add more text, such as definitions or explanations.",
  },
  recording_generation_failed: {
    title: 'Riffle caught too few facts',
    message:
      "It couldn't write five good questions from what it heard, and may have misheard words. Correct the text or add your notes.",
  },
  generator_unavailable: {
    title: "Questions can't be written right now",
    message: 'Your material is safe. Try again in a few minutes.',
  },
  file_unreadable: {
    title: "This file can't be read",
    message: 'It may be damaged. Save it again and add the new copy.',
  },
  image_too_large: {
    title: 'This picture has too many pixels',
    message: 'Add a smaller copy of it.',
  },
  pdf_password_protected: {
    title: 'This PDF is locked',
    message: 'Save a copy without a password and add that.',
  },
  text_unreadable: {
    title: "The text can't be read",
    message:
      'Handwriting and blurry pages are too hard for Riffle. Take a sharper photo of printed text, or type it in.',
  },
  no_transcript: {
    title: 'No transcript available',
    message: 'This video has no captions. If you have its transcript, paste it instead.',
  },
  video_blocked: {
    title: "The video site won't let Riffle in",
    message: 'Open the transcript on the site, copy it and paste it here.',
  },
  video_unavailable: {
    title: "This video isn't available",
    message: 'It may be private or removed. If you have its transcript, paste it instead.',
  },
  video_unreachable: {
    title: "The video site didn't answer",
    message: 'Check the link and try again, or paste the transcript.',
  },
  url_not_allowed: {
    title: "Riffle can't open this link",
    message: 'Use a link that anyone on the internet can open, or paste the transcript.',
  },
  speech_unclear: {
    title: 'The speech was too unclear',
    message: 'Record closer to the speaker next time, or correct what Riffle heard.',
  },
  transcription_unavailable: {
    title: "Recordings can't be transcribed right now",
    message: 'Your recording is safe. Try again later.',
  },
  upload_incomplete: { title: "The upload didn't finish", message: 'Add the material again.' },
  processing_failed: {
    title: "Riffle couldn't make cards",
    message: 'Your material is safe. Try again.',
  },
} as const;
