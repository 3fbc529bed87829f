import { createWordSet } from '../text/words';

// The words that organize notes in widely studied languages. None belongs to a subject.

export const DEFINITION_WORDS = createWordSet(`
  définition definición definição definizione definicja definice definitie определение 定义 定義 概念
  정의 개념 begriff bedeutung concepto conceito tanım`);

export const EDITORIAL_WORDS = createWordSet(`
  beispiel beispiele bsp hinweis achtung wichtig merke aufgabe lösung frage antwort quelle allgemein
  allgemeines begriffe grundlegendes überblick einleitung einführung zusammenfassung fazit übung exemple exemples remarque attention
  exercice résumé ejemplo ejemplos ej nota notas ojo importante ejercicio introducción resumen
  conclusión fuente autor autora exemplo exemplos obs observação exercício introdução resumo fonte
  esempio esempi es esercizio introduzione przykład przykłady uwaga zadanie temat příklad poznámka
  пример примеры примечание важно задача задание вывод введение 例 例如 举例 例子 注 注意 提示 总结 小结
  背景 概述 答案 解析 重点 考点 まとめ 예 예시 참고 주의 요약`);

export const ASPECT_WORDS = createWordSet(`
  vorteil vorteile nachteil nachteile ziel ziele zweck ursache ursachen folge folgen merkmale arten
  eigenschaften aufgaben funktion funktionen avantages inconvénients objectif objectifs but rôle
  fonction fonctions conséquences caractéristiques ventajas desventajas objetivo objetivos función
  funciones causas consecuencias características tipos vantagens desvantagens função funções
  vantaggi svantaggi obiettivo funzione funzioni conseguenze caratteristiche tipi zalety wady cel
  problem problème problema solution solución solução soluzione cechy rodzaje funkcje преимущества недостатки цель причины функции виды свойства 优点 缺点 特点 特征
  目的 原因 作用 功能 分类 意义 特徴 장점 단점 특징 목적 종류`);

/** Follows the subject of a definition: "is a", "refers to", "is called". */
export const DEFINING_VERB =
  /^(?: (?:(?:ist|sind) (?:ein|eine|der|die|das)|bezeichnet|beschreibt|bedeutet|(?:est|sont) (?:une?|les?|la|des)|désigne|(?:es|son) (?:una?|el|l[ao]s?)|se (?:define|refiere)|consiste|(?:é|são) (?:uma?|[oa]s?)|(?:è|sono) (?:un[oa]?|il|l[aoe]|i|gli)|is (?:een|de|het)|är (?:en|ett)|(?:jest )?to|je|jsou|[—–-] это|это|adalah|là) | (?:est l|è l|è un)['’]|(?:是指|指的是|是一种|とは)|(?:이란|란) )/u;

/** Precedes the name that a sentence introduces. */
export const NAMING_VERB =
  /(?:\b(?:nennt man|spricht man von|heißt|appelée?s?|appelle|llamad[oa]s?|denominad[oa]s?|se (?:llaman?|denominan?)|conocid[oa]s? como|conoce como|chamad[oa]s?(?: de)?|dett[oaie]|chiamat[oaie]|nazywamy)|называ[ею]тся|называют) $|(?:称为|叫做|称之为)$/u;

export const ARTICLE =
  /^(?:(?:der|die|das|eine?|les?|la|une?|el|los|las|una|uno|il|lo|i|gli|[oa]s?|uma?|de|het|een) |l['’])/i;

/** A pronoun, a preposition or a connective, with which no term starts. */
export const NON_TERM_START =
  /^(?:(?:dies\p{L}*|das|es|sie|er|da(?:bei|her|mit|nn|zu|für|durch)|somit|hier\p{L}*|i[mn]|bei|ab|für|mit|wenn|nicht|zu[mr]?|pour|donde|per|ma|ce(?:t|tte|s|ci|la)?|ils?|elles?|dans|en|est[aeo]s?|es[aeo]s?|ess[aeo]s?|isso|isto|quest[aeio]|su|sus|otr[oa]s?|cada|por|para|si|se|no|non|это|он[аио]?)(?: |$)|[这那它其該该こそ])/iu;
