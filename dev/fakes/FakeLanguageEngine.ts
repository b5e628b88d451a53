import type { Language } from '../../src/domain/language/language';
import { LanguageError, type LanguageErrorCode } from '../../src/domain/language/LanguageError';
import type { ModelStatus } from '../../src/domain/language/modelStatus';
import type { Network } from '../../src/platform/device';
import { ControllableFake } from './ControllableFake';

const UNAVAILABLE_STATUSES = ['unsupported', 'missing', 'downloading'] as const;

/** Model state shared by FakeTranscriber and FakeTranslator. Every model starts installed. */
export abstract class FakeLanguageEngine extends ControllableFake<LanguageErrorCode> {
  /** The model's status once `downloadModel` resolves. */
  statusAfterDownload: ModelStatus = 'installed';
  readonly downloadRequests: Language[][] = [];
  private readonly modelStatuses = new Map<Language, ModelStatus>();

  constructor(private readonly network: Network) {
    super();
  }

  setModelStatus(language: Language, status: ModelStatus): void {
    this.modelStatuses.set(language, status);
  }

  /** Returns the least available status among `languages`. */
  async getModelStatus(...languages: Language[]): Promise<ModelStatus> {
    const statuses = languages.map((language) => this.modelStatuses.get(language));
    return UNAVAILABLE_STATUSES.find((status) => statuses.includes(status)) ?? 'installed';
  }

  async downloadModel(...languages: Language[]): Promise<void> {
    this.downloadRequests.push(languages);
    const status = await this.getModelStatus(...languages);
    if (status === 'installed') return;
    if (status === 'unsupported') throw this.createError('unsupported');
    if (!(await this.network.isOnline())) throw this.createError('failed');
    for (const language of languages) this.setModelStatus(language, this.statusAfterDownload);
  }

  protected async assertModelsInstalled(...languages: Language[]): Promise<void> {
    const status = await this.getModelStatus(...languages);
    if (status === 'installed') return;
    throw this.createError(status === 'unsupported' ? 'unsupported' : 'modelMissing');
  }

  protected override createError(code: LanguageErrorCode = 'failed'): LanguageError {
    return new LanguageError(code, `${this.constructor.name} rejected with code ${code}`);
  }
}
