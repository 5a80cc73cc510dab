import type { dataTexts as englishTexts } from '../en/dataTexts';
import type { Translation } from '../Translation';

export const dataTexts: Translation<typeof englishTexts> = {
  backup: {
    sectionTitle: 'Tus datos',
    footnote: 'Para cambiar de teléfono, crea aquí una copia, envíate el archivo y restáuralo allí.',
    create: 'Crear una copia',
    creating: 'Creando el archivo…',
    neverCreated: 'Aún no hay ninguna copia',
    lastCreated: 'Última copia: {{date}}',
    failed: 'No se pudo crear la copia',
    shareFailed:
      'No se pudo crear o compartir el archivo. Comprueba que el teléfono tenga espacio libre e inténtalo de nuevo.',
    dateNotSaved: 'Copia de seguridad creada',
    dateNotSavedMessage: 'No se pudo guardar aquí su fecha. Comprueba que el teléfono tenga espacio libre.',
    gamesLeftOut_one: 'Falta {{count, number}} partida en la copia',
    gamesLeftOut_other: 'Faltan {{count, number}} partidas en la copia',
    gamesLeftOutMessage_one: 'No se pudo leer y se queda en este teléfono. Todo lo demás está en el archivo.',
    gamesLeftOutMessage_other:
      'No se pudieron leer y se quedan en este teléfono. Todo lo demás está en el archivo.',
  },
  csv: {
    export: 'Exportar manos en CSV',
    subtitle: '{{group}}, para una hoja de cálculo',
    failed: 'No se pudo exportar',
    noHands: 'Aún no hay manos que exportar',
    noHandsMessage: 'Anota primero una mano en «{{group}}».',
    columns: {
      date: 'Fecha',
      game: 'Partida',
      variant: 'Reglas',
      hand: 'Mano',
      team: 'Equipo',
      firstPlayer: 'Jugador 1',
      secondPlayer: 'Jugador 2',
      wentOut: 'Cerró',
      score: 'Puntos de la mano',
      total: 'Total acumulado',
      result: 'Resultado de la partida',
    },
    wentOut: { no: 'No', out: 'Sí', concealed: 'Oculto' },
    results: { won: 'Ganada', lost: 'Perdida', active: 'En curso' },
  },
  restore: {
    title: 'Restaurar una copia',
    introTitle: 'Recupera tus partidas',
    introMessage: 'Elige tu copia de seguridad. Verás lo que añade antes de que cambie nada.',
    chooseFile: 'Elegir un archivo',
    chooseAnotherFile: 'Elegir otro archivo',
    checking: 'Comprobando el archivo…',
    restoring: 'Restaurando tus partidas…',
    keepOpen: 'Mantén la app abierta hasta que termine.',
    nothingChanged: 'No se ha cambiado nada en este teléfono.',
    rejections: {
      fileUnreadable: {
        title: 'No se pudo abrir este archivo',
        message: 'Si está en un correo o en la nube, guárdalo primero en este teléfono.',
      },
      emptyFile: {
        title: 'Este archivo está vacío',
        message: 'Puede que la descarga no haya terminado. Descárgalo o envíalo de nuevo.',
      },
      fileTooLarge: {
        title: 'Este archivo es demasiado grande',
        message: 'Es mayor que cualquier copia de esta app. Comprueba que sea el archivo correcto.',
      },
      truncatedFile: {
        title: 'Esta copia está incompleta',
        message: 'El archivo está cortado o se ha editado. Descárgalo o envíalo de nuevo.',
      },
      notABackup: {
        title: 'Esto no es una copia de Canasta',
        message: 'Busca un archivo cuyo nombre empiece por «canasta-backup».',
      },
      newerFormat: {
        title: 'Esta copia necesita una app más reciente',
        message: 'Actualiza Canasta Score Keeper y vuelve a elegir el archivo.',
      },
      invalidContent: {
        title: 'Esta copia está dañada',
        message: 'Contiene un dato no válido ({{path}}). Prueba con otra copia.',
      },
      readFailed: {
        title: 'No se pudieron leer las partidas de este teléfono',
        message: 'Hay que compararlas con la copia. Inténtalo de nuevo en un momento.',
      },
    },
    backupDate: 'Copia del {{date}}',
    previewMessage: 'Esto es lo que se añade. No se elimina ninguna partida.',
    groups_one: 'grupo',
    groups_other: 'grupos',
    players_one: 'jugador',
    players_other: 'jugadores',
    games_one: 'partida',
    games_other: 'partidas',
    addedCount: 'Añade {{value, number}} {{label}}',
    updatedGames_one:
      '{{count, number}} partida es más reciente en la copia y sustituye a su versión de este teléfono.',
    updatedGames_other:
      '{{count, number}} partidas son más recientes en la copia y sustituyen a sus versiones de este teléfono.',
    updatedRecords_one:
      '{{count, number}} grupo o jugador se actualiza con un cambio más reciente de la copia.',
    updatedRecords_other:
      '{{count, number}} grupos o jugadores se actualizan con cambios más recientes de la copia.',
    replacedGroup: 'El grupo vacío «{{name}}» deja paso a los grupos restaurados.',
    unknownPlayers_one:
      '{{count, number}} jugador de las partidas de este teléfono no está en la copia y se añade oculto como «{{name}}».',
    unknownPlayers_other:
      '{{count, number}} jugadores de las partidas de este teléfono no están en la copia y se añaden ocultos como «{{name}}».',
    freeTier:
      'Sin Pro puedes verlo todo y terminar las partidas en curso. Las nuevas solo empiezan en «{{group}}», con las reglas predeterminadas.',
    duplicateNamesTitle: 'Nombres ya en uso',
    duplicateNamesFootnote:
      'Se conservan los dos, y el de la copia recibe un número. Puedes cambiarlo más tarde.',
    renamed: {
      player: 'Jugador: «{{previousName}}» pasa a ser «{{name}}»',
      group: 'Grupo: «{{previousName}}» pasa a ser «{{name}}»',
    },
    conflictTitle: '¿Qué partida continúa en «{{group}}»?',
    conflictFootnote: 'Un grupo solo tiene una partida en curso. La otra se marca como abandonada.',
    sources: { device: 'En este teléfono', backup: 'De la copia' },
    candidateScore: '{{firstTeam}} {{firstTotal, number}} · {{secondTeam}} {{secondTotal, number}}',
    candidateProgress_one: '{{count, number}} mano, empezó el {{date}}',
    candidateProgress_other: '{{count, number}} manos, empezó el {{date}}',
    chooseGame: 'Elige qué partida continúa',
    confirm: 'Restaurar',
    upToDateTitle: 'Nada nuevo en esta copia',
    upToDateMessage: 'Este teléfono ya tiene todo lo de la copia del {{date}}.',
    restoredTitle: 'Copia restaurada',
    restoredMessage: 'Has recuperado tus jugadores y partidas.',
    interruptedTitle: 'No se pudo terminar de restaurar',
    interruptedMessage:
      'No se ha eliminado ninguna partida. Comprueba que el teléfono tenga espacio libre y reinténtalo para añadir lo que falta.',
    interruptedAtLaunchMessage:
      'Has recuperado tus grupos y jugadores, pero faltan algunas partidas. Comprueba que el teléfono tenga espacio libre y vuelve a restaurar el archivo en Ajustes.',
  },
  launch: {
    readFailedTitle: 'No se pudieron abrir tus partidas',
    readFailedMessage:
      'El almacenamiento del teléfono no ha respondido. No se ha cambiado ni eliminado nada.',
    profileUnreadableTitle: 'No se pudieron leer tus jugadores y grupos',
    profileUnreadableMessage:
      'Sus datos guardados están dañados. No se ha eliminado nada. Reinténtalo primero y, si falla, recupéralos con una copia de seguridad.',
    startOver: 'Empezar de cero',
    startOverTitle: '¿Empezar de cero?',
    startOverMessage:
      'Empezarás sin jugadores ni historial. Los datos antiguos se quedan en este teléfono y aún podrás restaurar una copia en Ajustes.',
    newerFormatTitle: 'Actualiza la app para continuar',
    newerFormatMessage:
      'Tus partidas se guardaron con una versión más reciente de Canasta Score Keeper. Están a salvo y se abrirán cuando actualices la app en la tienda.',
    unreadableGames_one:
      'No se pudo leer {{count, number}} partida. Se conserva en este teléfono, pero no se muestra ni se cuenta.',
    unreadableGames_other:
      'No se pudieron leer {{count, number}} partidas. Se conservan en este teléfono, pero no se muestran ni se cuentan.',
  },
};
