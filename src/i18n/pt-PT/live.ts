import type { live as source } from '../en';
import type { TranslationOverlay } from '../translation';

export const live: TranslationOverlay<typeof source> = {
    court: 'Campo',
    steps: { location: 'Toque no campo' },
    prompts: {
        shotLocation: 'Toque onde {{name}} rematou',
        outcome: 'Como terminou o remate?',
        assister: 'Golo! Quem fez a assistência?',
    },
    hints: {
        noGoalkeeper: 'Ninguém está na baliza. Escolha o guarda-redes em Substituição.',
        kickoff: 'Inicie o cronómetro ao apito inicial',
        periodLength: '{{time}} de jogo. Termine ao apito.',
        foulLimit: { foul_committed: 'A nossa próxima falta dá livre de 10 m', foul_won: 'A próxima falta deles dá livre de 10 m' },
    },
    violations: { assistWithoutGoal: 'Registe primeiro o golo de um colega, depois a assistência' },
    feed: { inGoal: 'Foi para a baliza', missingOutcome: 'Remate: como foi?' },
    athlete: { onCourt: 'Em campo' },
    clock: {
        start: 'Iniciar o cronómetro',
        pause: 'Pausar o cronómetro',
        edit: 'Acertar o cronómetro',
        remaining: 'restantes no marcador',
        setBack: 'Recuar',
        setBackTitle: 'Recuar o cronómetro?',
    },
    missedTime: { message: 'A aplicação esteve fechada {{time}}' },
    endPeriod: {
        label: 'Terminar',
        title: 'Terminar {{period}}?',
        matchTitle: 'Terminar o jogo?',
        endAt: 'Terminar aos {{time}}',
        offLength: 'O cronómetro marca {{time}} de {{length}}.',
    },
    interval: { title: 'Em campo · {{period}}' },
    pickers: { goalkeeper: 'Quem vai para a baliza?' },
    stats: { columns: { goals: 'Golos', shots: 'Rem.' } },
    editor: { assistHint: 'A assistência fica no tempo do golo. Edite o golo para mover os dois.' },
};
