import type { share as source } from '../en';
import type { Translation } from '../translation';

export const share: Translation<typeof source> = {
    matchTitle: 'Compartilhar partida',
    cardTitle: 'Compartilhar feedback',
    summaryButton: 'Enviar como imagem ou PDF',
    buttons: { png: 'Enviar imagem', pdf: 'Enviar PDF' },
    matchHint: 'A imagem vai como aparece aqui. O PDF é o relatório completo, com todos os cartões de feedback.',
    cardHint: 'A imagem vai como aparece aqui. Não mostra nenhum outro jogador.',
    failures: {
        png: 'Não foi possível enviar a imagem. Nada foi perdido. Verifique o espaço livre no aparelho e tente novamente.',
        pdf: 'Não foi possível enviar o PDF. Nada foi perdido. Verifique o espaço livre no aparelho e tente novamente.',
    },
};
