import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/src/domain/format/formatCount';
import { countErrors } from '@/src/domain/forms/formResult';
import { useLayout } from '@/src/hooks/useLayout';
import type { RecordForm } from '@/src/hooks/useRecordForm';

import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { ScrollArea } from '../ui/ScrollArea';
import { Text } from '../ui/Text';

export interface RecordFormLayoutProps<Values> {
  form: RecordForm<Values>;
  /** Follows the fields on a phone, and is the second column on a tablet. */
  children: ReactNode;
}

/** A scrolling form with Save pinned below it, above the keyboard. */
export function RecordFormLayout<Values>({
  form,
  fields,
  notice,
  children,
}: RecordFormLayoutProps<Values> & { fields: ReactNode; notice?: ReactNode }) {
  const { hasTwoColumns } = useLayout();
  const errorCount = countErrors(form.errors);

  return (
    <>
      <ScrollArea contentClassName="px-4 pb-5 pt-1">
        <Columns isStacked={!hasTwoColumns} className="gap-5">
          <View className="gap-4">{fields}</View>
          <View className="gap-4">{children}</View>
        </Columns>
      </ScrollArea>
      <View className="border-t border-border px-4 py-2">
        <View className={`gap-2 ${hasTwoColumns ? 'w-1/2 min-w-[340px] pr-2.5' : 'w-full'}`}>
          {notice}
          {errorCount > 0 && (
            <Text variant="label" weight="medium" color="danger" className="text-center">
              {`Not saved. Check ${formatCount(errorCount, 'field')} above.`}
            </Text>
          )}
          <Button label="Save" icon="checkmark" onPress={form.submitForm} />
        </View>
      </View>
    </>
  );
}
