import type { en } from './en.ts';

export const fr: typeof en = {
  delivery: {
    booked: { title: 'Réservation faite', detail: 'Cette page suit votre livraison en direct.' },
    collecting: { title: 'Retrait en cours', detail: 'Nous récupérons votre commande.' },
    on_the_way: { title: 'En route', detail: 'Une carte s’affiche ici quand vous êtes le prochain arrêt.' },
    arrived: { title: 'Sur place', detail: 'Nous sommes à votre adresse.' },
    done: { title: 'Livré', detail: 'Votre commande est arrivée.' },
    failed: { title: 'Non livré', detail: 'Nous n’avons pas pu effectuer cette livraison.' },
    cancelled: { title: 'Annulée', detail: 'Cette livraison n’aura pas lieu.' },
  },
  visit: {
    booked: { title: 'Réservation faite', detail: 'Cette page suit votre intervention en direct.' },
    collecting: { title: 'En préparation', detail: 'Nous récupérons le nécessaire pour votre intervention.' },
    done: { title: 'Terminé', detail: 'Le travail est terminé.' },
    failed: { title: 'Non effectuée', detail: 'Nous n’avons pas pu effectuer cette intervention.' },
    cancelled: { title: 'Annulée', detail: 'Cette intervention n’aura pas lieu.' },
  },
  riding: (firstName) => `${firstName} est en route vers vous.`,
  window: 'Heure prévue',
  doneAt: 'Terminé',
  today: (time) => `Aujourd’hui, ${time}`,
  progress: 'Progression',
  map: (firstName) => `Carte de la position de ${firstName}`,
  pin: 'Votre code PIN',
  pinAdvice: 'Donnez-le à l’agent à votre porte, et à personne avant.',
  call: 'Nous appeler',
  write: 'Nous écrire',
  language: 'Langue',
  loading: 'Chargement…',
  offline: 'Pas de connexion. Cette page continue d’essayer.',
  expired: {
    title: 'Ce lien a expiré',
    detail: 'Un lien de suivi fonctionne jusqu’à un jour après la fin de la mission.',
  },
  unknown: {
    title: 'Ce lien ne fonctionne pas',
    detail: 'Vérifiez que vous avez ouvert le lien entier de votre message.',
  },
};
