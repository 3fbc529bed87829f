import type { Question } from '../questions/write-questions';
import { getContentStems } from '../text/stems';
import {
  type Features,
  listFeatures,
  sumWeights,
  toProbability,
  type Weights,
} from '../weights/linear-model';
import speechWeights from '../weights/speech-weights.json';
import { listFactFeatures } from './fact-features';
import { findSpokenFacts } from './find-spoken-facts';
import type { Talk } from './talk';
import type { SpokenFact } from './types';

export interface RatedQuestion extends Question {
  features: Features;
  /** The probability that a tutor would accept the card. */
  usability: number;
}

export interface RatedFact extends SpokenFact {
  questions: RatedQuestion[];
  /** That of the best of `questions`. */
  usability: number;
}

const SPEECH_WEIGHTS: Weights = new Map(Object.entries(speechWeights));

function listQuestionFeatures({ type, prompt }: Question, { term, kind }: SpokenFact): Features {
  const promptStems = getContentStems(prompt);
  return listFeatures({
    [`${kind} type`]: type,
    hintsAtAnswer:
      type !== 'flash' && getContentStems(term.text).some((stem) => promptStems.includes(stem)),
  });
}

/** Finds the facts of the talk and rates each way to ask them. The best facts come first. */
export function rateSpokenFacts(talk: Talk): RatedFact[] {
  return findSpokenFacts(talk)
    .map((fact) => {
      const factFeatures = listFactFeatures(fact, talk);
      const questions = fact.questions.map((question) => {
        const features = [...factFeatures, ...listQuestionFeatures(question, fact)];
        const usability = toProbability(sumWeights(features, SPEECH_WEIGHTS));
        return { ...question, features, usability };
      });
      const usability = Math.max(...questions.map((question) => question.usability));
      return { ...fact, questions, usability };
    })
    .sort((first, second) => second.usability - first.usability);
}
