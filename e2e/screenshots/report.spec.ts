import { navigateBack } from '../flows/userActions';
import { registerScreenshots } from '../registerScreenshots';

const tripReport = { scenario: 'trip', screen: 'Report' };

registerScreenshots('report-default', tripReport);

registerScreenshots('report-empty', { scenario: 'imported', screen: 'Report' });

registerScreenshots('report-format', {
  ...tripReport,
  runSteps: (page, t) => page.getByRole('button', { name: t('report.chooseFormat') }).click(),
});

registerScreenshots('report-dates', {
  ...tripReport,
  runSteps: async (page, t) => {
    await page.getByRole('button', { expanded: false }).filter({ hasText: '16' }).first().click();
    await page.getByRole('button', { name: t('common.startDate') }).click();
  },
});

registerScreenshots('report-exporting', {
  ...tripReport,
  configureFakes: ({ platform }) => platform.pdfPrinter.pauseCalls(),
  runSteps: (page, t) => page.getByRole('button', { name: t('report.exportReport') }).click(),
});

registerScreenshots('report-failed', {
  ...tripReport,
  configureFakes: ({ platform }) => platform.pdfPrinter.rejectNextCall(),
  runSteps: async (page, t) => {
    await page.getByRole('button', { name: t('report.exportReport') }).click();
    await page.getByText(t('report.exportFailed.title')).waitFor();
  },
});

registerScreenshots('report-active-visit', { scenario: 'longNames', screen: 'Report' });

registerScreenshots('report-end', {
  ...tripReport,
  runSteps: (page, t) =>
    page.getByText(t('reportDocument.sections.unvisitedTargets')).last().scrollIntoViewIfNeeded(),
});

registerScreenshots('report-details', {
  ...tripReport,
  runSteps: (page, t) => page.getByRole('button', { name: t('report.details.title') }).click(),
});

registerScreenshots('report-conclusion', { scenario: 'trip', screen: 'ReportConclusion' });

registerScreenshots('comparison-default', { scenario: 'trip', screen: 'Comparison' });

registerScreenshots('comparison-long-names', { scenario: 'longNames', screen: 'Comparison' });

registerScreenshots('comparison-empty', { scenario: 'imported', screen: 'Comparison' });

registerScreenshots('comparison-best-price', {
  scenario: 'trip',
  screen: 'Comparison',
  runSteps: async (page, t) => {
    for (const [name, price] of [
      ['Suzhou Yunsong', 790],
      ['苏州拓澜', 820],
    ]) {
      await page.getByRole('button', { name }).click();
      const notes = page.getByRole('textbox', { name: t('visitReview.notes'), exact: true });
      await notes.fill(`The unit price is CNY ${price} including tax, FOB Shanghai.`);
      await notes.blur();
      await navigateBack(page, 1);
    }
  },
});
