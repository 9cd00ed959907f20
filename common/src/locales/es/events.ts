export const words = {
  untitled: 'Evento sin título',
  imports: {
    unnamed: 'Calendario importado',
  },
};

export const errors = {
  badZone: 'Esa zona horaria no se reconoce.',
  endBeforeStart: 'El final no puede ser anterior al inicio.',
  windowTooLong: 'Pide como máximo {{limit, number}} días a la vez.',
  repeatEndsEarly: 'La repetición no puede terminar antes de que empiece el evento.',
  tooLongToRepeat: 'Dura demasiado para repetirse. Acórtalo o quita la repetición.',
  importedRepeatFixed:
    'Esta repetición importada no se puede mover ahí. Cambia solo este evento o elige otra repetición.',
  tooManyExceptions:
    'Una repetición admite {{limit, number}} cambios sueltos. Cambia este evento y los siguientes.',
  calendarFull:
    'Un calendario admite hasta {{limit, number}} eventos. Quita antes una importación o eventos antiguos.',
  tooManySeries: 'Un calendario admite hasta {{limit, number}} eventos que se repiten. Quita antes algunos.',
  cannotUndoDeletion: 'El evento ha cambiado desde entonces y no se puede deshacer.',
  notACalendar: 'Ese archivo no es un calendario. Elige un archivo .ics.',
  calendarZipped: 'Es un archivo zip. Descomprímelo y elige el .ics que contiene.',
  calendarEncoding:
    'El archivo no está codificado en UTF-8 y las letras saldrían mal. Vuelve a exportarlo o guárdalo como UTF-8.',
  calendarCutShort: 'El archivo de calendario está incompleto o dañado. Vuelve a exportarlo o descargarlo.',
  calendarTooOld: 'El archivo usa el antiguo formato vCalendar. Expórtalo como iCalendar (.ics).',
  calendarTooLarge: 'El archivo supera los {{limit, number}} MB. Exporta menos años cada vez.',
  tooManyToImport: 'El archivo tiene más de {{limit, number}} eventos. Exporta menos años cada vez.',
  calendarTooComplex: 'Leer ese calendario tardó demasiado. Exporta una parte más pequeña.',
};
