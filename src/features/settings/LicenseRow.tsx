import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, ListRow, spacing, Text } from '../../ui';

interface LicenseRowProps {
  packageNames: readonly string[];
  license: string;
  text: string;
}

export function LicenseRow({ packageNames, license, text }: LicenseRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={packageNames.join(', ')}
        subtitle={license}
        aria-expanded={isExpanded}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text selectable variant="footnote" color="textSecondary" language="en" style={styles.text}>
          {text}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ text: { padding: spacing.lg, paddingTop: 0 } });
