import { useTranslation } from 'react-i18next';

import { observeTemplate } from '../../database/templates';
import { useQuery } from '../../hooks';
import type { ScreenProps } from '../../routes';
import { radii, SheetLayout, Skeleton } from '../../ui';
import { QuestionForm } from './QuestionForm';

export function QuestionFormSheet({ navigation, route }: ScreenProps<'QuestionForm'>) {
  const { templateId, questionId } = route.params;
  const { t } = useTranslation();
  const template = useQuery(observeTemplate, templateId);
  const title = t(questionId ? 'templates.question.editTitle' : 'templates.question.newTitle');

  if (template) return <QuestionForm title={title} template={template} questionId={questionId} />;
  return (
    <SheetLayout title={title} closeLabel={t('common.close')} onClose={navigation.goBack}>
      <Skeleton height={480} radius={radii.button} />
    </SheetLayout>
  );
}
