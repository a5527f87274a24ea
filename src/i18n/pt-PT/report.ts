import type { report as source } from '../en';
import type { TranslationOverlay } from '../translation';

export const report: TranslationOverlay<typeof source> = {
    title: 'Relatório do jogo',
    menu: {
        reopenTitle: 'Reabrir este jogo?',
        reopenMessage: 'Volta ao registo em direto, em pausa no apito final. Conta de novo para a época quando for terminado.',
    },
    summary: {
        results: {
            draw: 'Empatámos {{score}} com {{opponent}}.',
            loss: 'Perdemos por {{score}} com {{opponent}}.',
            comebackWin: 'Demos a volta e vencemos {{opponent}} por {{score}}.',
            comebackDraw: 'Recuperámos e empatámos {{score}} com {{opponent}}.',
        },
        shooting: 'Fizemos {{shots}}, {{onTarget}} à baliza.',
        shootingWithLeader: 'Fizemos {{shots}}, {{onTarget}} à baliza, e {{name}} participou em {{goals}}.',
        noDetail: 'Não foram registados remates, recuperações nem perdas.',
    },
    teamGoalNotes: {
        team_one: 'O resultado inclui {{count}} autogolo do adversário, que não conta aqui em golos nem remates.',
        team_other: 'O resultado inclui {{count}} autogolos do adversário, que não contam aqui em golos nem remates.',
        single_one: 'O resultado inclui {{count}} golo de colega de equipa, que não conta aqui em golos nem remates.',
        single_other: 'O resultado inclui {{count}} golos de colegas de equipa, que não contam aqui em golos nem remates.',
    },
    keyEvents: { title: 'Golos e cartões', empty: 'Sem golos nem cartões.' },
    attackTypes: { title: 'Golos por tipo de jogada' },
    contribution: {
        notPlayedMessage: 'Os números e o feedback aparecem aqui quando {{name}} entra em campo.',
        scoreOnCourt: '{{score}} em campo',
        shareTitle: 'Participação na equipa',
        noActions: 'Nenhuma ação registada para {{name}}.',
    },
    table: { team: 'Equipa' },
    stints: { title: 'Em campo', rotationTitle: 'Rotação' },
    outfieldLineups: { score: 'Resultado' },
    heatmap: { teamTitle: 'Onde jogámos', thirdsTitle: 'Por terço do campo' },
    shotMap: { title: 'Mapa de remates' },
    feedback: {
        firstMatch: 'Primeiro jogo da época. A partir do próximo, vais ver a comparação com o teu jogo habitual.',
        otherShotsOnTarget_one: '{{count}} remate que obrigou a defesa',
        otherShotsOnTarget_other: '{{count}} remates que obrigaram a defesa',
        setGoal: 'Criar um objetivo para isto',
        strengths: {
            goals: 'Marcar golos',
            shotsOnTarget: 'Acertar na baliza',
            saves: 'Fechar a baliza',
            losses: 'Segurar a bola',
        },
        focus: {
            goals: 'A trabalhar: a finalização',
            assists: 'A trabalhar: o último passe',
            shotsOnTarget: 'A trabalhar: a pontaria',
            recoveries: 'A trabalhar: recuperar a bola',
            foulsWon: 'A trabalhar: o um contra um',
            saves: 'A trabalhar: as defesas',
            losses: 'A trabalhar: segurar a bola',
            foulsCommitted: 'A trabalhar: defender sem falta',
            involvement: 'A trabalhar: participar mais',
        },
        tips: {
            goals: 'Continua a aparecer ao segundo poste. As oportunidades vão surgir.',
            assists: 'Levanta a cabeça perto da área: pode haver alguém livre.',
            shotsOnTarget: 'Escolhe um canto e remata rasteiro.',
            recoveries: 'Observa quem passa e antecipa a jogada.',
            foulsWon: 'Tem coragem com a bola e enfrenta o teu adversário.',
            saves: 'Posiciona-te cedo e fecha o ângulo.',
            losses: 'Olha à volta antes de a bola chegar.',
            foulsCommitted: 'Fica de pé e espera pelo momento certo.',
            involvement: 'Procura o espaço livre e pede a bola.',
        },
    },
};
