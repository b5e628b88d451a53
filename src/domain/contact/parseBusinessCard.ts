import { type CardContext, type CardLine, createCardLines } from './card/cardLine';
import { collapseLetterSpacing } from './card/classifyText';
import {
  extractEmails,
  extractWebsite,
  extractWechatId,
  removeContactDetails,
  removeEmails,
} from './card/extractAccounts';
import { extractPhones } from './card/extractPhones';
import { areAdjacent, estimateBodyFontSize } from './card/geometry';
import { joinFragments } from './card/joinFragments';
import { selectCompanies } from './card/selectCompanies';
import { selectNames } from './card/selectNames';
import { selectTitle } from './card/selectTitle';
import { splitFields, splitNameAndTitle } from './card/splitFields';
import { listCompanyDomains } from './companyDomains';
import type { ContactFields, RecognizedLine } from './contact';
import { containsCjk } from './script';

/** A title beside a name that has its own line stays whole: "Fluid Power Specialist". */
function separateNamesFromTitles(context: CardContext): CardLine[] {
  const names = selectNames(context);
  return context.lines.flatMap((line) => {
    const isBesideName = names.some(
      (name) =>
        containsCjk(name.text) === containsCjk(line.text) &&
        name.fontSize >= line.fontSize &&
        areAdjacent(name, line),
    );
    const parts = isBesideName ? [line.text] : splitNameAndTitle(line.text);
    return parts.map((part) => ({ ...line, text: collapseLetterSpacing(part) }));
  });
}

function buildContext(
  lines: readonly CardLine[],
  addresses: Pick<ContactFields, 'emails' | 'website'>,
): CardContext {
  const context = {
    lines: lines.flatMap((line) =>
      splitFields(removeContactDetails(line.text)).map((text) => ({ ...line, text })),
    ),
    emails: addresses.emails,
    domains: listCompanyDomains(addresses),
    bodyFontSize: estimateBodyFontSize(lines),
  };
  return { ...context, lines: separateNamesFromTitles(context) };
}

/**
 * Assigns the lines of a Chinese, Japanese, Korean, English or bilingual card to contact fields.
 * The order of `recognizedLines` is irrelevant. An uncertain field is empty.
 */
export function parseBusinessCard(recognizedLines: readonly RecognizedLine[]): ContactFields {
  const lines = joinFragments(createCardLines(recognizedLines));
  const lineTexts = lines.map(({ text }) => text);
  const textsWithoutEmails = lineTexts.map(removeEmails);
  const emails = extractEmails(lineTexts);
  const website = extractWebsite(textsWithoutEmails);

  const context = buildContext(lines, { emails, website });
  const names = selectNames(context);
  const companies = selectCompanies(context, names);
  return {
    name: names[0]?.text ?? '',
    localName: names[1]?.text ?? '',
    title: selectTitle(context.lines, names),
    company: companies[0]?.text ?? '',
    localCompany: companies[1]?.text ?? '',
    phones: extractPhones(textsWithoutEmails),
    emails,
    website,
    wechatId: extractWechatId(textsWithoutEmails),
  };
}
