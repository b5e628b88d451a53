/** Writes the fictional packs in examples/. Run with `npx tsx scripts/generateExamplePack.ts`. */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { unparse } from 'papaparse';
import { format } from 'prettier';

import { type Category, createCompany, getCyclicItem } from './examplePack/companies';
import { drawHallPlan, layOutBooths } from './examplePack/hallPlan';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'examples');
const CSV_SAMPLING_INTERVAL = 9;
const SHOW = {
  name: 'Shanghai Automation Expo 2027',
  startDate: '2027-03-16',
  endDate: '2027-03-18',
  city: 'Shanghai',
};
const HALL_THEMES: readonly { title: string; boothColor: string; categories: Category[] }[] = [
  { title: 'Robotics and vision', boothColor: '#e3ebfb', categories: ['Robots', 'Machine vision'] },
  { title: 'Motion control', boothColor: '#e0f1ea', categories: ['Servo motors', 'Reducers'] },
  {
    title: 'Electronic components',
    boothColor: '#eee7f8',
    categories: ['Connectors', 'PCB', 'Sensors', 'Semiconductors'],
  },
  {
    title: 'Energy and manufacturing',
    boothColor: '#f8ece0',
    categories: ['Batteries', 'CNC machining', 'Injection moulding'],
  },
];

async function createExamplePack() {
  const halls = [];
  const exhibitors = [];
  for (const [hallIndex, { title, boothColor, categories }] of HALL_THEMES.entries()) {
    const hallNumber = hallIndex + 1;
    const hall = { id: `H${hallNumber}`, name: `Hall ${hallNumber}` };
    const booths = layOutBooths(hallNumber);
    const planImage = await drawHallPlan(`${hall.name} · ${title}`, booths, boothColor);
    halls.push({ ...hall, planImageBase64: planImage.toString('base64') });

    for (const [boothIndex, { code, x, y }] of booths.entries()) {
      const companyIndex = hallIndex * booths.length + boothIndex;
      const { name, ...details } = createCompany(
        companyIndex,
        getCyclicItem(categories, boothIndex),
      );
      exhibitors.push({ name, booth: code, hall: hall.id, x, y, ...details });
    }
  }
  return { show: SHOW, halls, exhibitors };
}

async function writeExamplePacks(): Promise<void> {
  const pack = await createExamplePack();
  await writeFile(
    path.join(OUTPUT_DIRECTORY, 'shanghai-automation-2027.json'),
    await format(JSON.stringify(pack, null, 2), { parser: 'json' }),
  );
  const csvRows = pack.exhibitors.filter((_, index) => index % CSV_SAMPLING_INTERVAL === 0);
  await writeFile(
    path.join(OUTPUT_DIRECTORY, 'exhibitors.csv'),
    `${unparse(csvRows, { newline: '\n' })}\n`,
  );
}

void writeExamplePacks();
