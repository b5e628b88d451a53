import type { Pattern } from '../grammar/patterns';

/** The spoken and written forms of each code, in all languages. */
export const INCOTERM_PATTERNS: Readonly<Record<string, Pattern>> = {
  EXW: 'e x w|ex works?|ex factory|出厂价|工厂交货(?![期时])|工場渡し|공장 인도|공장도(?= (가|기준|조건|단가)|로)|이엑스더블유',
  FOB: '(?<!key )f o b|f[.]o[.]b|free on board|离岸价|本船渡し|エフオービー|에프오비|본선 인도',
  CIF: 'c i f|到岸价|シーアイエフ|[씨시]아이에프',
  CFR: 'cfr|cnf|c & f',
  DDP: 'd d p|delivered duty paid|双清包税|完税后交货|디디피',
  DAP: 'dap|delivered at place|目的地交货|仕向地持込渡し|도착(지| 장소) 인도',
  DDU: 'ddu',
  DPU: 'dpu',
  FCA: 'fca',
  FAS: 'fas',
  CPT: 'cpt',
  CIP: 'cip',
};

const ISO_STANDARDS = [
  '9001',
  '14001',
  '13485',
  '45001',
  '22000',
  '27001',
  '50001',
  '17025',
  '26262',
  '10218',
  '13849',
];
const ACRONYMS =
  'FCC FDA ETL CSA PSE VDE CB UKCA SAA BIS BSMI CQC NSF ATEX BSCI GMP HACCP FSC LFGB EAC VCCI JIS RCM GS';

export const CERTIFICATION_PATTERNS: Readonly<Record<string, Pattern>> = {
  ...Object.fromEntries(
    ISO_STANDARDS.map((number) => [
      `ISO ${number}`,
      `(iso |(?<=iso [0-9]{4,5} (and|[,/、，和と과와]) ))${number}(:20[0-9]{2})?`,
    ]),
  ),
  ...Object.fromEntries(ACRONYMS.split(' ').map((acronym) => [acronym, acronym.toLowerCase()])),
  'IATF 16949': '(iatf|ts) 16949|iatf|16949',
  'UN38.3': 'un 38[.]3',
  'AEC-Q100': 'aec q100',
  'AEC-Q200': 'aec q200',
  'IEC 62133': 'iec 62133',
  AS9100: 'as9100',
  'OEKO-TEX': 'oeko tex',
  IECEx: 'iecex',
  CE: 'ce|씨이(?= 인증)',
  UL: 'ul|유엘',
  KCs: 'kcs',
  KC: 'kc|케이[씨시]',
  KS: 'ks(?= (인증|마크))',
  CCC: 'ccc|(?<![0-9.])[3三]c(?! (产品|电子|行业|数码|放电|discharge))',
  RoHS: 'rohs2?|ローズ(?=指令|対応)|로하스|로스(?= 인증)',
  REACH:
    '(?<=(rohs|ce|ul) (and|[,/&、，和と과와]|이?랑)? )reach|reach(?= (complian|certif|and rohs|认证|認証|対応|인증|[,/、]))',
  TÜV: 't[uüÜ]v',
  TELEC: 'telec|技適',
};
