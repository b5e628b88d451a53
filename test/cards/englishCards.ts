/** Fictional, model-labelled layouts in the syntax of layOutCard. An omitted field is empty. */
export const ENGLISH_CARDS = [
  {
    description: 'labels after the numbers',
    layout: `
      [40] Blue Harbor
      Precision in Motion
      [32 50,200] Karen O’Neill, P.E.
      Director, Business Development
      1200 Market Street, Suite 400
      Denver, CO 80202-1234
      303.555.0142 office | 303.555.0143 fax
      koneill@blueharbor.com | blueharbor.com
      linkedin.com/in/koneill`,
    expected: {
      name: 'Karen O’Neill',
      title: 'Director, Business Development',
      company: 'Blue Harbor',
      phones: ['303.555.0142'],
      emails: ['koneill@blueharbor.com'],
      website: 'blueharbor.com',
    },
  },
  {
    description: 'a company in the address line',
    layout: `
      [50] BRANDT
      Your partner for drives
      [30 50,200] Dipl.-Ing. Jürgen von Brandt
      Key Account Manager
      Brandt Antriebe GmbH & Co. KG · Industriestraße 12 · 70565 Stuttgart
      Phone +49 (0)711 7823-140
      Telefax +49 (0)711 7823-199
      VAT DE 812345678
      e.brandt@brandt-antriebe.de`,
    expected: {
      name: 'Jürgen von Brandt',
      title: 'Key Account Manager',
      company: 'Brandt Antriebe GmbH & Co. KG',
      phones: ['+49 (0)711 7823-140'],
      emails: ['e.brandt@brandt-antriebe.de'],
    },
  },
  {
    description: 'a name and a title on one line',
    layout: `
      [28] Marcus Webb, VP of Sales
      Northfield Controls, Inc.
      O: (612) 555-0170 x204 C: (612) 555-0188
      Fax (office): (612) 555-0171
      WWW.NORTHFIELDCONTROLS.COM`,
    expected: {
      name: 'Marcus Webb',
      title: 'VP of Sales',
      company: 'Northfield Controls, Inc.',
      phones: ['(612) 555-0188', '(612) 555-0170 ext. 204'],
      website: 'www.northfieldcontrols.com',
    },
  },
  {
    description: 'an unusual title and labels above the numbers',
    layout: `
      [34] PRIYA RAMAN
      Fluid Power Specialist
      [26 50,200] Kestrel Hydraulics
      A division of Orbis Holdings Ltd
      [20 50,400] Phone
      +44 121 496 0123
      [20 400,400] Fax
      +44 121 496 0124`,
    expected: {
      name: 'PRIYA RAMAN',
      title: 'Fluid Power Specialist',
      company: 'Kestrel Hydraulics',
      phones: ['+44 121 496 0123'],
    },
  },
  {
    description: 'two people of equal prominence',
    layout: `
      [30] Alder Tooling LLC
      [28 50,200] Tom Reyes
      [28 600,200] Nina Patel
      [20 50,400] info@aldertooling.com
      (503) 555-0111`,
    expected: {
      company: 'Alder Tooling LLC',
      phones: ['(503) 555-0111'],
      emails: ['info@aldertooling.com'],
    },
  },
  {
    description: 'lowercase text',
    layout: `
      [44] lumora
      [30 50,220] elena rossi
      product designer
      [20 50,400] m +39 347 555 0192
      elena@lumora.io
      lumora.io`,
    expected: {
      name: 'elena rossi',
      title: 'product designer',
      company: 'lumora',
      phones: ['+39 347 555 0192'],
      emails: ['elena@lumora.io'],
      website: 'lumora.io',
    },
  },
  {
    description: 'a wrapped title',
    layout: `
      [32] Robert J. McAllister Jr.
      Vice President of
      Global Supply Chain
      [24 50,220] Hartwell & Sons Co.
      Grand Rapids, Michigan
      Toll Free 1-800-555-0199
      Web: HartwellSons.com`,
    expected: {
      name: 'Robert J. McAllister Jr.',
      title: 'Vice President of Global Supply Chain',
      company: 'Hartwell & Sons Co.',
      phones: ['1-800-555-0199'],
      website: 'hartwellsons.com',
    },
  },
  {
    description: 'a generic company name under the person',
    layout: `
      [34] Sam Okafor
      Precision Tools Inc.
      (416) 555-0123`,
    expected: { name: 'Sam Okafor', company: 'Precision Tools Inc.', phones: ['(416) 555-0123'] },
  },
];
