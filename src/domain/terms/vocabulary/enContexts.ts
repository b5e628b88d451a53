import type { ContextVocabulary } from '../grammar/cueVocabulary';

const APPROXIMATELY =
  '(about|around|roughly|approx(imately)?|only|just|maybe|like|usually|typically|normally|say|probably)';
const PER_UNIT =
  '(each|apiece|ea|(per|an?|/) (piece|pcs?|ea|unit|set|pair|item|part|board|meter|metre|m|kg|kilo|ton|roll|sheet)|per (?!month|year|day|week|hour|night|order|shipment|colou?r|size|model|design|style|sku|person|container|carton|box|batch)[a-z]+|(for|/) U)';
const PERIOD = '(day|week|month|mo|year|yr|hour|night|shift|person)';
const NOT = "(not|[a-z]{2,6}n't|cannot|never|no longer)";
const CLAUSE_START = '[,.?]((so|and|but|ok|okay|then|well) )?';
const RETRACTION =
  '(no wait|wait no|scratch that|i mean[t]?|my mistake|my bad|correction|make (that|it)|or rather|i misspoke)';
const VARIANT =
  '(custom(i[sz]ed)?|oem|odm|logo|printed|branded|private label|standard|stock|special|rush|urgent|express|peak|season|repeat|reorders?|larger?|bigger|big|small(er)?|otherwise|if|versions?|models?|colou?rs?|ones?|cavity)';

export const EN_CONTEXTS: ContextVocabulary = {
  question: {
    before: [
      `${CLAUSE_START}(is|are|was|does|do|did|can|could|would|will|should|isn't|don't) (the|it|that|this|these|they|there|your?|we|i|an?|samples|tooling|moq|shipping|(?=[A-Z]))<<60>>`,
      '((can|could|would|will|do|did|are) you|(how|what) about|what if|any chance|wonder(ing)? if|whether|(ask|check|confirm) (if|about))<<50>>',
    ],
    after: [
      '((?!how (many|much)|what|(do|would|are|can) you|is that|does that)[^,.?]){0,50}[?]',
      "[^.?]{0,40},(right|correct|is (that|it) (right|correct)|isn't it|is it|yes|no|you said)[?]|<<16>>(right|correct)[.]",
    ],
  },
  unasserted: {
    before: [
      `${NOT}( (do|be|offer|accept|make|meet|give|go to|sell|ship|deliver|promise|have|need|require))?( (it|you))?( (at|in|for|an?))?`,
      '(instead of|rather than|(down|up|increased|raised|reduced|dropped) from(?= . (to [A-Z]|[,.]|last)))',
      '(used to|previously|originally|formerly|last (year|time|month)|old (price|moq)|back in)((?!now)[^,.?A-Z]){0,30}',
      '(was|were|said)<12>(?=[^?]{1,50}(now|today|this year|currently|actually))|from(?= [MCNDP] (down )?to [MCNDP])',
      '(competitors?|others|(other|another) (suppliers?|factor(y|ies)|vendors?|compan(y|ies)|booths?)|current supplier|next door)<30>',
      "(target|hoping|hope|looking for|(i|we)('d| would) like|i (want|need)|you (said|asked|want(ed)?(?= M))|(i|we) (asked|offered)|if (the price|it) (was|were|is(?= M))|if you (can|could)|suppose)<24>",
    ],
    after: [
      `( each)? (is|would be) (too|impossible|${NOT})|( each)? (isn't|won't|doesn't) (possible|work)|<10>(last year|in the past)(?!<16>[A-Z])|( each)? was (the old|last|our old|for)`,
      "<12>[,.]?(no,?wait|wait,?no|scratch that|that's (wrong|not right)|that was (wrong|the old))",
    ],
  },
  correction: {
    before: [
      `(${RETRACTION}|sorry|actually),?((?!for|if|with)[^,.?A-Z]){0,24},?`,
      "(no|wait|oops),?( it's| it is)?",
    ],
  },
  unrelated: {
    before: [
      `(extra|additional|another|adds?|adding|saves?|(up|down|cheaper|delayed|increased?|reduced?|it|price) by|every|past|last|since) ${APPROXIMATELY}?`,
      '(extendable|extend( it)?|be extended) (up )?to(?=D)',
      '[MN](for|/)?(?=[UB])|[CN](?=D[,.])(?<=(make|produce|sell|ship|do|capacity|output)<16>.)|(per|each|every|a) (carton|box|pallet|reel|container) (holds|has|is|contains|fits)(?= [CN])',
    ],
    after: [
      `(?<![DU]) (per|/|every|each|an?) ${PERIOD}|monthly|annually|yearly|daily|ago|(?<=[MPD]) (${PER_UNIT} )?(off|discount|cheaper|less|more(?! or less)|extra(?! for (the )?(tool|mou?ld))|higher|lower|longer|faster|earlier|late|surcharge)`,
      '(?<=M)(per[CN]|a dozen)',
      '(?<=[CN]) (per|/|in a|in each|to a|a) (carton|box|ctn|pallet|reel|bag|container|pack)|(?<=[UB])[MN]',
    ],
  },
  perUnit: {
    before: [
      `((?<![MN])(each( one| unit| piece| set)?|per (piece|unit|set))|(?<![MN])U|B(?=<6>M)),?( (is|costs?|it's|for|at))? ${APPROXIMATELY}?`,
      '@(?=M)',
    ],
    after: [`${PER_UNIT}(?! (colou?r|size|model|month))|U|(?<=M)B`],
  },
  lotPrice: { before: ['C((will|would) )?(comes? to|adds? up to)'] },
  priceHint: {
    before: [
      `(costs?|sells?( it| them)? (for|at)|go(es)? for|runs?|charge|(it|that)('s| is| would be|'ll be)|they('re| are)|these are|(this|one|model|version|unit|product|item|kit|machine|robot|motor|sensor|module|board|system|(this|these) [a-z]+)('s| is| are)|(can|could) (do|offer|go to)|(give|offer) you|(drops?|down|falls?|goes|comes) to|start(s|ing)? (at|from)|(best|lowest)<16>|as low as|looking at|wholesale<4>) ${APPROXIMATELY}?`,
      'I<20>,?|C(<24>|<10>,<16>)(?=M)|C[+]?(is|are|at)?',
    ],
    after: [
      '<3>,?I|(for|at|@|/)<16>[CN]|,?(plus|[+]|including|incl|excluding|excl|before|with) (vat|tax)|[,/]?(moq|Z)',
    ],
  },
  leadTimeHint: {
    before: [
      `(made|built) to order<20>|(orders?|C|units|ones|items|models|goods) (takes?|needs?) ${APPROXIMATELY}?|(have|get) (it|them) (out|done|to you)? (with)?in|(send|make|produce|finish|build) (it|them|the goods)( out)? (with)?in`,
    ],
    after: ['(after|from|upon|of)<20>(order|po|deposit|payment|approval|confirmation)'],
  },
  orderCondition: {
    before: [
      '(for|over|above|(?<!(priced?|starts?|starting|it|is|looking) )at|orders? of|(you|to) (order|buy|take|reach)|more than|under|below|up to|[>≥<@])',
    ],
    after: ['[+]|(or|and) (more|above|up|over)|(?<=C)(is|are|at|for|@)? M'],
  },
  upperBound: { before: ['under|below|up to|(less|fewer) than|[<≤]'], after: ['or (less|fewer)'] },
  breakFollows: {
    after: [
      `( ${PER_UNIT})?(I<10>)? (for|at|@|/|from|over|above|on|if you|when you)<20>[CN](?! (it|the price|we|you))`,
      `( ${PER_UNIT})?[CN][+]?[,.]`,
    ],
  },
  variant: {
    before: [`${VARIANT}<24>,?<8>`, '[CN]<16>(?=D)'],
    after: [`(for|with|on|in|during|if)<16>(${VARIANT}|[CN])|if`],
  },
  phraseStart: {
    before: [
      `[,.?/@A-Z]|${APPROXIMATELY}|is|are|be|was|of|at|to|from|[a-z]+'s|now|costs?|do|least|but|and|mean|sorry|actually|wait|no|that|you|need|runs?|charge|still|it`,
    ],
  },
  phraseEnd: {
    after: [
      `[,.?/@+A-Z]|${APPROXIMATELY}|${PER_UNIT}|and|or|but|for|per|at|with|if|when|once|after|from|on|in|plus|depending|including|excluding|so|then|now`,
      'the|we|it|that|this|you|i|is|sorry|no|not|actually|please|max|tops|though|right|today|currently|standard|as|give or take',
    ],
  },
  codeAffirmed: {
    before: [
      `(?<!(${NOT}|will|to|should|'ll) (yet )?)(have|has|hold|got|passed|only|just|carries)( (the|both|an?))?`,
    ],
    after: [
      'only|(is |are )?(already|done|fine|ok|yes|ready|in place)|we (already )?(have|do)(?! not)',
    ],
  },
  codeDenied: {
    before: [
      `(${NOT}((?!only|just|problem)[^,.?A-Z]){0,22}|no|without|non|nor|neither|lacks?|except|missing)`,
    ],
    after: [
      `((?!and|with|so|price|[a-z]+ing)[^,.?A-Z]){0,18}(?<![a-z])(${NOT}(?! (a problem|includ[a-z]+))|unavailable|no(?=[,.]))|[,?]not yet|,?(sorry|no|i mean),?(i mean )?I`,
    ],
  },
  certificationPending: {
    before: [
      "(working (on|toward)|appl(y|ying|ied) for|waiting (for|on)|awaiting|plan(ning|s)?|process of|getting|pursuing|expect(ing)?|going (for|through)|pending|submitted|(will|'ll|can|could|should|to) (get|have|do|obtain|apply|arrange|be)|if you|need|requires?|ask(s|ed)? for|lost|designed to|testing for)<16>",
    ],
    after: [
      '((?!and|with)[^,.?A-Z]){0,24}(?<![a-z])(pending|in (progress|process|the works|testing)|under (way|review|test(ing)?|application)|ongoing|on (the|its) way|coming|expected|planned|expired|lapsed|applied|applying|working on|next (year|month|quarter)|will|should|would|(up)?on request|can be|costs|takes|tbd|soon|later)',
    ],
  },
};
