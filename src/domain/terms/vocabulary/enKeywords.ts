import type { KeywordVocabulary } from '../grammar/cueVocabulary';

const TOOLING =
  '(tooling|mou?lds?|nre|set up(?= (fee|charge|cost|is|M))|(?<=the )(tool|die)|die (cost|charge))';
const SAMPLE = '(samples?|sampling|prototypes?)';
const DEPOSIT = '(deposit|down payment|pre payment|advance payment|dep)';
const FREIGHT =
  '(freight|shipping|courier|postage|transport(ation)?|insurance|installation|packaging|packing|training)';
const MINIMUM =
  '(moqs?|m o q|minimums?( (order|purchase))?( (quantity|qty|size))?|min( order)?( qty)?)';
const TAX = '(P )?(vat|tax(es)?|gst)';
const DETERMINER = '((the|an?|your|our|each) )?';
const FOR = `(each |apiece )?(for|per|in|/) ${DETERMINER}(new |first )?`;
/** A keyword followed by a verb starts the next statement. */
const NO_PREDICATE = '(?! (is|are|will|would|depends|free|extra|not|takes?))';

/** English. Every language includes these, since speakers and typed notes mix in English. */
export const EN_KEYWORDS: KeywordVocabulary = {
  leading: {
    neutral: [
      `(includ(ing|es?)|incl|exclud(ing|es?)|excl|without|with|before) ${FREIGHT}`,
      `(after|from|upon|on|once|of) (we (get|receive|have) |receiving |receipt of )?${DETERMINER}(${DEPOSIT}|payment|delivery|shipment|shipping|installation)`,
      `${SAMPLE} (approval|confirmation|(is|are) (approved|confirmed))|at (the )?moq|(for|from|if|out of) stock`,
      'in stock|stock (items?|models?|colou?rs?)|(we|i|they) (only )?charge|(?<=D )minimum(?! order)|minimum(?= (of )?[DP])',
    ],
    waived: [
      'free( of charge)?|waived?|no charge',
      `(no|free) (${TOOLING}|${SAMPLE}|${DEPOSIT}|${FREIGHT}|warranty)( (fee|charge|cost)s?)?`,
    ],
    otherFigure: [
      'revenue|turnover|(?<!after )sales|capital|invest(ed|ment)|profit|margin|market share|salary|wages',
      'founded|established|in business|experience|employ(s|ees)?|staff|(production )?capacity|output|(we|have|already) (sold|shipped|delivered|exported)',
      "we've (sold|shipped|been)|have been|life( time| span)?|lasts?|weigh(s|t)|payload|accuracy|efficiency|(defect|failure|exchange|sample|sampling) (rate|size)|yield",
      '(booth|hall|stand|model|version|series|size|page|number|phone|extension|voltage|speed|torque|length|width|height|radius|diameter|thickness|temperature|pressure|pitch|distance|load|resolution)(?= (is )?[NX])',
    ],
    otherCost: [
      `(${MINIMUM}|order) (value|amount)|total(?! (lead|of D))|budget|(?!shipping (with)?in D)${FREIGHT}(?! (machine|line|robot))`,
      'delivery (fee|charge|cost)s?|dut(y|ies)|tariffs?|customs|commission|surcharge|discount|rebate|rent|hotel|raw materials?|(copper|steel|alumini?um|lithium)(?= (is|price|costs))|taxi|lunch|dinner|tickets?|booth(?= costs?)',
      '(certification|testing|inspection|repairs?|maintenance|licen[sc]e|software|subscription|calibration)(?= (is|are|costs?|takes?|fee|will|would|M))|extended warranty|K(?=(would |will )?(costs?|takes?))',
    ],
    otherDuration: [
      'net(?= [ND])|valid(ity)?|good for|credit terms?|transit|by (sea|air|rail)|(the )?(show|fair) (runs|is)|holidays?|closed?(?= for)|trial period|returns?|reply|respond|(tell|call|contact|answer|update) you|let you know|(under|during) (the )?warranty|get back|(send|email)<16>(quot(e|ation)|catalog(ue)?|datasheet|drawings?|price list)|visit|stay(ing)?|here for',
    ],
    otherCount: [
      'stock|inventory|cartons?|box|pallet|container|pack(ed|s)?|maximum|max|we (make|produce|have|keep|run)(?! (an? )?(min|moq))',
    ],
    otherPercent: ['balance|remaining|remainder|the rest|vat|tax|exports?|interest'],
    moq: [
      `${MINIMUM}(?! (price|lead))|smallest (order|batch|run|quantity|lot)|(orders?|we) starts? (at|from)(?= [CNUB])`,
      "(order|buy|take|need|require|ask for|go|accept) (at least|as (few|little|low) as)(?!(?<=low as)N)(?= [CNUB])|([a-z]{2,6}n't|not|cannot)<24>(under|below|less than|fewer than)(?= [CNUB])",
    ],
    tooling: [TOOLING],
    sample: [SAMPLE],
    deposit: [DEPOSIT, '(up front|advance)(?= (is )?P)'],
    warranty: ['warrant(y|ies|ied|ed)?|guaranteed?(?! (delivery|ship|that|you))|wty|covered for'],
    leadTime: [
      'lead times?|l/?t|deliver(y|ed|s)?|turn ((it|that|them|those) )?around|ships?|shipped|(?<!before )shipment|shipping|dispatch(ed)?|ready (with)?in|production time',
    ],
    price: [
      '(unit |piece )?pric(es?|ed|ing)|unit cost|(list|retail|msrp)(?= (is )?M)|cost per (unit|piece)|u/p|quoted?(?=<8>[MN])',
    ],
    production: ['(mass )?production|bulk'],
    payment: ['payments?|pay|terms|t/?t|l/?c'],
    fee: ['fees?|charges?'],
  },
  trailing: {
    otherFigure: [
      '(of |in )(experience|history|business|revenue|sales|turnover|the (industry|market|business))|revenue|turnover|experience|old|staff|employees|people|workers|of (our|the market|them)|(shelf|service|battery) life',
    ],
    otherCost: [
      `${FOR}(${FREIGHT}|delivery|testing|certification|logo|printing|lot|whole order)|${FREIGHT}${NO_PREDICATE}(?! incl)|(in )?total|altogether`,
    ],
    otherDuration: [
      `by (sea|air|rail|ship|boat|truck)|(in )?transit|on the water|credit|net(?! [ND])|validity|trial|notice|payment terms?${NO_PREDICATE}|to (pay|confirm|check|quote|reply)|(after|from) ${DETERMINER}(invoice|b/?l|bill of lading)`,
    ],
    otherPercent: [
      `(t/?t )?(balance|(before|on|upon|after|against|at|prior to) ${DETERMINER}(ship(ment|ping)|we ship|delivery|dispatch|b/?l|bill|copy|sight|arrival|acceptance|completion)|(by )?l/?c|vat|tax)`,
    ],
    moq: [`(per [a-z]+ )?(is |as )?${DETERMINER}${MINIMUM}${NO_PREDICATE}|(?<!P)to start|at least`],
    tooling: [`${FOR}(${TOOLING}|set up)|(one (time|off) )?${TOOLING}${NO_PREDICATE}`],
    sample: [`${FOR}(N )?${SAMPLE}|${SAMPLE} (fee|charge|cost)${NO_PREDICATE}`],
    deposit: [
      `((by )?t/?t |as an? |as |for the )?(${DEPOSIT}${NO_PREDICATE}|down|up front|(in )?advance|prepaid|(with|on|upon|at) ${DETERMINER}(order|po|signing)|to start production|(?<=P)to (start|begin)|when (you (place|order)|the order)|before production)`,
    ],
    warranty: [
      `('s? |' )?(of )?((full|limited|standard|factory|free|parts|manufacturer's) )?(warranty|guarantee|wty)${NO_PREDICATE}`,
    ],
    leadTime: [
      `('s? |' )?(of |for )?((production )?lead( time)?|l/?t|delivery|turn around|(mass )?production|bulk)${NO_PREDICATE}|aro|to (ship|deliver|produce|make|build|manufacture|get (it|them) (out|ready))`,
    ],
    price: [
      `(is )?${DETERMINER}(best |unit |list )?price${NO_PREDICATE}|(for|in) (volume|quantity)`,
    ],
  },
  noMinimum: [
    `(no|zero|without( an?| any)?|([a-z]{2,6}n't|not) (have|require|set|need)( an?| any)?|isn't (an?|any)) ${MINIMUM}(?!( order)? (value|amount|price|is|[0-9]))`,
    `${MINIMUM}( is|:)? (none|not required)|any quantity is (fine|ok(ay)?)`,
  ],
  taxIncluded: [
    `(includ(ing|es?)|inclusive of|incl?|with|after) ${TAX}|${TAX} (is )?(included|inclusive|incl)`,
  ],
  taxExcluded: [
    `(plus|[+]|exclud(ing|es?)|exclusive of|excl?|ex|without|before|pre|(not|[a-z]{2,6}n't) includ(ing|e)) ${TAX}|${TAX} (is )?(excluded|extra|not included|excl|on top)`,
  ],
  clauseEndings: ['\\s(?=(but|however|although|though|whereas|while|because)\\s)'],
  topicMarkers: [],
};
