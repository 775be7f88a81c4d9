export default {
  title: 'Etiquetas',
  code: 'Etiqueta de {{name}}',
  sheet: {
    letter: 'Para hojas carta de 10 etiquetas de 4 × 2 pulgadas.',
    a4: 'Para hojas A4 de 14 etiquetas de 99,1 × 38,1 mm.',
  },
  actualSize: 'Imprime a tamaño real (100 %), sin «ajustar a la página».',
  attached_one: 'Se adjunta la etiqueta.',
  attached_other: 'Se adjuntan {{count}} etiquetas.',
  scan: {
    nowTheTester: 'Ahora escanea el código del probador',
    several: 'Muestra una sola etiqueta',
    ofAnother: 'Esa etiqueta es de otro equipo',
    testing: 'Esta ronda es de {{name}}',
    deleted: {
      title: 'El equipo de esta etiqueta se eliminó',
      detail: 'Durante 30 días puedes restaurarlo desde Ajustes',
    },
    signedOut: {
      title: 'Es la etiqueta de un equipo',
      detail: 'Inicia sesión para abrir el equipo',
    },
    foreign: {
      title: 'Esta etiqueta es de otra organización',
      detail:
        'Si la acaba de crear un compañero, sincronicen antes ambos teléfonos',
    },
    shared: {
      title: 'Esta etiqueta es de otra organización',
      detail:
        'Comparte el equipo contigo, pero solo ella puede añadirle pruebas',
    },
  },
  errors: {
    too_many_labels:
      'Un archivo admite hasta {{limit}} etiquetas. Elige menos equipos, por ejemplo un grupo cada vez.',
  },
};
