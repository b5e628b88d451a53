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
