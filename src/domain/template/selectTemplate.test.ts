import { INDUSTRY_KEYWORDS } from './industryKeywords';
import { selectTemplate } from './selectTemplate';

test.each([
  ['Industrial Robotics', 'robots'],
  ['伺服电机', 'motors'],
  ['ｺﾈｸﾀ', 'connectors'],
  ['인쇄회로기판', 'pcbs'],
  ['Die-casting', 'moulding'],
])('selects the template of category %s', (category, expectedIndustry) => {
  expect(selectTemplate([category]).industry).toBe(expectedIndustry);
});

test.each(['Battery connectors', '电池连接器', '배터리 커넥터'])(
  'uses the head noun of %s',
  (category) => {
    expect(selectTemplate([category]).industry).toBe('connectors');
  },
);

test('uses the first category that names an industry', () => {
  expect(selectTemplate(['Services', 'Sensors', 'Robots']).industry).toBe('sensors');
});

test.each([[[]], [['Catering']], [['Motorcycle parts']], [['Reservoirs']], [['柴油发电机']]])(
  'selects the general template for %j',
  (categories) => {
    expect(selectTemplate(categories).industry).toBe('general');
  },
);

test('maps every keyword to its own industry', () => {
  for (const [industry, keywords] of Object.entries(INDUSTRY_KEYWORDS)) {
    expect(
      keywords.flat().filter((keyword) => selectTemplate([keyword]).industry !== industry),
    ).toEqual([]);
  }
});

describe('with custom templates', () => {
  const customTemplate = { ...selectTemplate(['Robots']), id: 'first', isBuiltIn: false };

  test('selects the first one for the industry', () => {
    const templates = [customTemplate, { ...customTemplate, id: 'second' }];

    expect(selectTemplate(['机器人'], templates).id).toBe('first');
  });

  test.each([{ industry: null }, { industry: 'general' }, { questions: [], checkpoints: [] }])(
    'skips one with %j',
    (fields) => {
      expect(selectTemplate(['Robots'], [{ ...customTemplate, ...fields }]).isBuiltIn).toBe(true);
    },
  );

  test('omits blank checkpoints', () => {
    const template = { ...customTemplate, checkpoints: [{ id: 'blank', label: { en: '' } }] };

    expect(selectTemplate(['Robots'], [template]).checkpoints).toEqual([]);
  });
});
