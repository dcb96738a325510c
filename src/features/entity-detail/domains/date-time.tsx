import { DateTime } from 'luxon';
import { type ReactNode, useState } from 'react';
import { useRuntime, useViews } from '../../../runtime/context';
import { ListRow, Surface } from '../../../ui';
import { useDetail } from '../detail-context';
import { createDateTimeCall, type DateTimePart, getDateTimeParts, parseDateTimeState } from './date-time-value';
import { GenericControls } from './generic';

const ROWS = {
  date: { title: 'Date', icon: 'calendar', format: DateTime.DATE_HUGE },
  time: { title: 'Time', icon: 'clock-outline', format: DateTime.TIME_SIMPLE },
};

export function DateTimeControls(): ReactNode {
  const { DateTimeDialog } = useViews();
  const { scheduler } = useRuntime().platform;
  const { entity, home, isDisabled, runCall } = useDetail();
  const [dialog, setDialog] = useState<{ part: DateTimePart; value: DateTime } | null>(null);
  const value = parseDateTimeState(entity);
  return (
    <>
      <GenericControls />
      {getDateTimeParts(entity).map((part) => (
        <Surface key={part}>
          <ListRow
            hasChevron
            title={ROWS[part].title}
            icon={ROWS[part].icon}
            subtitle={value?.toLocaleString(ROWS[part].format, { locale: home.locale }) ?? 'Not set'}
            isDisabled={isDisabled}
            onPress={() => setDialog({ part, value: value ?? DateTime.fromMillis(scheduler.getTimeMs()) })}
          />
        </Surface>
      ))}
      {dialog && (
        <DateTimeDialog
          mode={dialog.part}
          value={dialog.value.toJSDate()}
          onDismiss={() => setDialog(null)}
          onSelect={(pickedDate) => {
            setDialog(null);
            void runCall(createDateTimeCall(entity, dialog.value, dialog.part, pickedDate));
          }}
        />
      )}
    </>
  );
}
