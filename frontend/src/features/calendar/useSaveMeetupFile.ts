import { CALENDAR_TYPE, calendarFilesApi } from '@porchlight/common/contracts/calendarFiles';
import { pathOf } from '@porchlight/common/contracts/endpoint';
import { showError } from '../../components/feedback';
import { useSaveDownload } from '../../services/transfers/downloads';

/** Hands over a confirmed meetup as an .ics file. `id` is its poll's. */
export function useSaveMeetupFile(): (meetup: { id: string; title: string }) => Promise<void> {
  const save = useSaveDownload();
  return ({ id, title }) =>
    save({
      path: pathOf(calendarFilesApi.exportMeetup, { id }),
      fileName: `${title}.ics`,
      mimeType: CALENDAR_TYPE,
    }).catch(showError);
}
