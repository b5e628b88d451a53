import { type IParagraphOptions, Paragraph, TextRun } from 'docx';

import type { Language } from '../../language/language';
import { splitPrintableLines } from '../plainText';
import { splitScriptRuns } from '../scriptRuns';
import { EAST_ASIAN_RUN_OPTIONS, type ParagraphStyleId } from './wordStyles';

export interface ParagraphOptions extends IParagraphOptions {
  readonly style?: ParagraphStyleId;
  readonly language?: Language;
}

function createTextRuns(text: string, declaredLanguage: Language | undefined): TextRun[] {
  return splitPrintableLines(text).flatMap((line, lineIndex) =>
    splitScriptRuns(line, declaredLanguage).map(
      (run, runIndex) =>
        new TextRun({
          text: run.text,
          break: lineIndex > 0 && runIndex === 0 ? 1 : 0,
          ...(run.language && EAST_ASIAN_RUN_OPTIONS[run.language]),
        }),
    ),
  );
}

/** Returns a paragraph of `children` followed by `text`. */
export function createParagraph(
  text: string,
  { language, children = [], ...options }: ParagraphOptions,
): Paragraph {
  return new Paragraph({ ...options, children: [...children, ...createTextRuns(text, language)] });
}
