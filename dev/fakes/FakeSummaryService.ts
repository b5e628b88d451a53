import type { SummaryRequest, SummaryResponse } from '../../src/domain/summary/summaryContract';
import type { SummaryService } from '../../src/platform/SummaryService';
import { ControllableFake } from './ControllableFake';

/** Opens no connection. `rejectNextCall` takes an HTTP status code. */
export class FakeSummaryService extends ControllableFake<number> implements SummaryService {
  readonly calls: { request: SummaryRequest; backendUrl: string }[] = [];
  response: SummaryResponse = {
    summary: 'Servo line, 400 W to 2 kW',
    keyPoints: ['MOQ 50 units'],
    followUps: ['Send drawing'],
  };

  async summarize(request: SummaryRequest, backendUrl: string): Promise<SummaryResponse> {
    this.calls.push({ request, backendUrl });
    await this.simulateCall();
    return this.response;
  }

  checkHealth(): Promise<void> {
    return this.simulateCall();
  }

  protected override createError(statusCode = 503): Error {
    return new Error(`FakeSummaryService responded with status ${statusCode}`);
  }
}
