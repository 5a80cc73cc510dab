import type { settingsTexts as englishTexts } from '../en/settingsTexts';
import type { Translation } from '../Translation';

export const settingsTexts: Translation<typeof englishTexts> = {
  settings: {
    appearance: 'Apariencia',
    themes: { system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
    language: 'Idioma',
    automaticLanguage: 'Automático',
    automaticLanguageHint: 'Como tu teléfono: {{language}}',
    proBadge: 'Pro',
    privacy: 'Sin cuenta, anuncios ni rastreo. Tus partidas se quedan en este teléfono.',
  },
  pro: {
    title: 'Canasta Pro',
    summary: 'Grupos, reglas de la casa y estadísticas',
    tagline: 'Un solo pago. Para siempre.',
    unlocked: 'Desbloqueado. ¡Gracias!',
    benefits: {
      groups: { title: 'Grupos ilimitados', description: 'Familia, club y vacaciones, por separado' },
      houseRules: { title: 'Reglas de la casa', description: 'Tu meta y cada premio' },
      modernAmerican: { title: 'Modern American', description: 'Canastas, treses y jugadas especiales' },
      statistics: {
        title: 'Clasificación y estadísticas',
        description: 'Victorias, canastas y mejores manos',
      },
      shareCards: { title: 'Tarjetas para compartir', description: 'Sin marca de agua' },
    },
    buy: 'Comprar Pro',
    buyForPrice: 'Comprar Pro · {{price}}',
    restore: 'Restaurar compra',
    loadingPrice: 'Cargando el precio…',
    buying: 'Esperando a la tienda…',
    awaitingApproval: 'Pendiente de aprobación',
    outcomes: {
      unlocked: 'Canasta Pro está desbloqueado',
      pending: 'Tu compra necesita aprobación. Pro se desbloqueará en cuanto la tienda la confirme.',
      cancelled: 'Compra cancelada. Puedes comprar Pro cuando quieras.',
      refused: 'La tienda ha rechazado la compra. {{message}}',
      unavailable: 'Tienda no disponible. Comprueba tu conexión e inténtalo de nuevo.',
      nothingToRestore:
        'No hay ninguna compra que restaurar. Comprueba que usas la cuenta con la que se compró Pro.',
      notStored:
        'Ya tienes Pro, pero no se pudo guardar en este teléfono. Inténtalo de nuevo: no se te cobrará dos veces.',
    },
  },
};
