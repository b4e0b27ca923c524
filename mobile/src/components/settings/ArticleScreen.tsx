import { navigateBack } from '../../utils/navigation';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Section } from '../common/Section';

interface ArticleScreenProps {
  title: string;
  sections: { title: string; text: string }[];
}

export function ArticleScreen({ title, sections }: ArticleScreenProps) {
  return (
    <Screen header={<ScreenHeader title={title} onBack={navigateBack} />}>
      {sections.map((section) => (
        <Section key={section.title} title={section.title}>
          <Card>
            <AppText>{section.text}</AppText>
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
