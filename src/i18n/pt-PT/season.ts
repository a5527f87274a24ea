import type { season as source } from '../en';
import type { TranslationOverlay } from '../translation';

export const season: TranslationOverlay<typeof source> = {
    wholeTeam: 'Toda a equipa',
    picker: { title: 'Épocas' },
    form: {
        newTitle: 'Nova época',
        editTitle: 'Editar época',
        label: 'Nome da época',
        labelTaken: 'Outra época já tem este nome',
        newHint:
            'Novos jogos e rascunhos irão para esta época. Os jogadores e os objetivos mantêm-se, e as anteriores ficam como estão.',
        makeCurrent: 'Tornar a época atual',
        deleteMessage: 'Esta época não tem jogos, por isso nada mais será apagado.',
        refusals: {
            hasMatches: 'Para eliminar esta época, mova ou elimine primeiro os seus jogos.',
            onlySeason: 'Não é possível eliminar a única época.',
        },
    },
    trend: {
        emptyTitle: 'Ainda sem jogos terminados',
        emptyMessage: 'Termine um jogo no separador Jogos e a evolução da época começa aqui.',
        lastMatch: 'último jogo',
        average: 'Média da época {{value}}',
        target: 'Objetivo {{condition}}',
        previous: 'Jogo anterior',
        next: 'Jogo seguinte',
    },
    playingTime: {
        title: 'Tempo em campo',
        explanation: 'Tempo em campo nos jogos em que cada um esteve presente. Pouco é menos de metade de uma divisão igual.',
    },
    improvementGoals: {
        title: 'Objetivos',
        add: 'Adicionar objetivo',
        emptyMessage: 'Escolha algo a trabalhar, defina um valor e acompanhe de jogo para jogo.',
        window_one: 'último jogo',
        window_other: 'últimos {{count}} jogos',
        reached: 'alcançado',
        notEnoughMatches: 'jogos insuficientes',
    },
    improvementGoalForm: {
        newTitle: 'Novo objetivo',
        editTitle: 'Editar objetivo',
        target: 'Valor por jogo',
        targetInvalid: 'Introduza um número como 3 ou 2,5, com até duas casas decimais',
        targetRange: 'Introduza um número de {{min}} a {{max}}',
        recentAverage_one: 'Último jogo: {{value}}',
        recentAverage_other: 'Média dos últimos {{count}} jogos: {{value}}',
        window: 'Jogos na média',
        windowHint: 'O progresso é a média dos últimos jogos disputados.',
        saved: 'Objetivo guardado: {{goal}}',
        deleteTitle: 'Eliminar este objetivo?',
        deleteMessage: 'O objetivo “{{goal}}” será removido. Os números dos jogos não mudam.',
    },
    comparison: {
        open: 'Comparar dois jogos',
        title: 'Comparar jogos',
        firstMatch: 'Primeiro jogo',
        secondMatch: 'Segundo jogo',
        emptyMessage: 'Termine dois jogos nesta época para os ver lado a lado.',
        openMatches: 'Ir para Jogos',
    },
    player: {
        emptyTitle: 'Sem minutos nesta época',
        emptyMessage: 'Os números aparecem depois do primeiro jogo terminado em que jogar.',
        totals: 'Totais da época',
    },
};
