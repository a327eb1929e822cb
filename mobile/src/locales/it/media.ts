import type { media as english } from '../en/media';

export const media: typeof english = {
  photos: 'Foto',
  photosHint_one: 'Tocca la foto per rimuoverla.',
  photosHint_other: 'Tocca una foto per spostarla o rimuoverla.',
  fromLibrary: 'Scegli dalla galleria',
  takePhoto: 'Scatta una foto',
  photoPosition: 'Foto {{position}} di {{total}}',
  previousPhoto: 'Foto precedente',
  nextPhoto: 'Foto successiva',
  cover: 'Copertina',
  makeCover: 'Usa come copertina',
  moveEarlier: 'Sposta prima',
  moveLater: 'Sposta dopo',
  removePhoto: 'Rimuovi la foto',
  uploading: 'Caricamento in corso',
  retryUpload: 'Riprova a caricare',
  photosSkipped_one: '{{count}} foto superava il limite ed è stata esclusa.',
  photosSkipped_other: '{{count}} foto superavano il limite e sono state escluse.',
  permission: {
    title: 'Serve un permesso',
    camera:
      'A Cortile serve la fotocamera per scattare una foto o girare un video. Puoi consentirla nelle impostazioni.',
    library:
      'A Cortile serve la galleria per farti scegliere cosa condividere. Puoi consentirla nelle impostazioni.',
    microphone:
      'A Cortile serve il microfono per registrare l’audio. Puoi consentirlo nelle impostazioni.',
    openSettings: 'Apri le impostazioni',
  },
  validation: {
    videoTooLong: 'Il video è troppo lungo. Il limite è di {{max}} secondi.',
    videoTooLarge: 'Il video è troppo pesante. Il limite è di {{max}} MB.',
    videoUnreadable: 'Non riusciamo a leggere il video. Scegli un file MP4 o MOV che si apra.',
    photoRequired: 'Aggiungi almeno una foto.',
    tooManyPhotos: 'Usa al massimo {{max}} foto.',
  },
};
