import type { settings as source } from '../en';
import type { Translation } from '../translation';

export const settings: Translation<typeof source> = {
    sections: { logging: 'Registro ao vivo', display: 'Exibição' },
    language: 'Idioma',
    languages: { system: 'Igual ao aparelho', en: 'English', pt: 'Português' },
    theme: 'Tema',
    themes: { system: 'Igual ao aparelho', light: 'Claro', dark: 'Escuro' },
    haptics: 'Vibração',
    hapticsHint: 'Sinta cada toque sem tirar os olhos do jogo',
    unreadable: '{{cause}} Por enquanto, as configurações não são salvas e não é possível adicionar ações personalizadas.',
    about: {
        version: 'Versão {{version}}',
        privacy:
            'Tudo o que você registra fica neste aparelho e nunca é enviado a ninguém. O backup que você exporta é a única cópia.',
    },
    actions: {
        title: 'Ações personalizadas',
        listTitle: 'Suas ações',
        used: '{{used}} de {{max}}',
        add: 'Adicionar ação',
        emptyTitle: 'Conte o que importa para você',
        emptyMessage: 'Adicione até {{max}} ações, como drible ou passe decisivo, e registre como qualquer outra.',
        usage: 'Elas aparecem no registro ao vivo, nos relatórios, nos mapas de calor, nos gráficos e nas metas.',
        full: 'As {{max}} estão em uso. Ainda é possível mudar o nome de qualquer uma.',
    },
    actionForm: {
        newTitle: 'Nova ação',
        editTitle: 'Editar ação',
        label: 'Nome',
        labelExample: 'ex.: Drible',
        labelHint: 'Um nome curto é mais fácil de encontrar durante o jogo.',
        renameHint: 'As alterações também valem para as partidas já registradas.',
        labelTaken: 'Já existe uma ação com este nome',
        effective: 'Conta como eficaz',
        effectiveHint: 'Como um gol ou uma recuperação, nos mapas de calor e na contribuição de cada jogador',
    },
    backup: {
        title: 'Backup',
        export: 'Exportar backup',
        import: 'Importar backup',
        noExport: 'Nenhuma exportação',
        lastExport: 'Exportado em {{date}}',
        contents: 'Um arquivo com equipes, partidas e configurações',
        unexported_one: '{{count}} partida encerrada está só neste aparelho',
        unexported_other: '{{count}} partidas encerradas estão só neste aparelho',
        reminder: 'Hora de fazer um backup',
    },
    progress: {
        exporting: 'Preparando o backup…',
        checking: 'Verificando o backup…',
        restoring: 'Restaurando o backup…',
        message: 'Mantenha o app aberto.',
    },
    omissions: {
        title: 'Este backup está incompleto',
        message: 'Os itens abaixo não puderam ser lidos e ficarão de fora. Guarde seus backups anteriores.',
        confirm: 'Exportar o restante',
        settings: 'Configurações e ações personalizadas',
        unnamedSquad: 'Uma equipe',
        squadContents: 'Com todos os jogadores e partidas',
        unnamedMatch: 'Uma partida',
    },
    import: {
        replace: {
            title: 'Substituir tudo?',
            message:
                'O backup de {{date}} substitui todas as equipes, partidas e configurações deste aparelho. Não é possível desfazer.',
            confirm: 'Substituir',
        },
        restore: {
            title: 'Restaurar este backup?',
            message: 'Ele é de {{date}}. Suas configurações e ações personalizadas substituem as deste aparelho.',
            confirm: 'Restaurar',
        },
        deviceColumn: 'Aparelho',
        backupColumn: 'Backup',
        fields: { squadCount: 'Equipes', playerCount: 'Jogadores', matchCount: 'Partidas', lastKickoff: 'Último jogo' },
        spokenRow: '{{label}}: {{device}} neste aparelho, {{backup}} no backup',
        newerDeviceMatch: 'Este aparelho tem partidas mais recentes que o backup.',
        done: 'Backup restaurado',
    },
    failures: {
        export: {
            title: 'Não foi possível exportar o backup',
            message: 'Verifique se o aparelho tem espaço livre e tente novamente.',
        },
        read: { title: 'Não foi possível ler o backup', message: 'O arquivo não abriu. Salve-o neste aparelho e tente novamente.' },
        restore: {
            title: 'Não foi possível restaurar o backup',
            message: 'Seus dados não foram alterados. Libere espaço e tente novamente.',
        },
        causes: {
            notBackup: 'Este arquivo não é um backup do Quinteto. Escolha o arquivo zip que o app exportou.',
            damaged: 'O arquivo está danificado. Baixe-o novamente ou escolha outro backup.',
            newerVersion: 'É de uma versão mais recente. Atualize o Quinteto para importar.',
            tooLarge: 'É grande demais. Um backup tem no máximo {{megabytes}} MB.',
        },
    },
};
