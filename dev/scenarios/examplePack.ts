import examplePack from '../../examples/shanghai-automation-2027.json';

export function createExamplePackFile(): File {
  return new File([JSON.stringify(examplePack)], 'shanghai-automation-2027.json');
}
