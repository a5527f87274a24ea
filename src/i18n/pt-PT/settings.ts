import type { settings as source } from '../en';
import type { TranslationOverlay } from '../translation';

export const settings: TranslationOverlay<typeof source> = {
    sections: { logging: 'Registo em direto', display: 'Apresentação' },
    unreadable: '{{cause}} Por agora, as definições não são guardadas e não é possível adicionar ações personalizadas.',
    about: {
        privacy:
            'Tudo o que regista fica neste aparelho e nunca é enviado a ninguém. A cópia de segurança que exportar é a única que existe.',
    },
    actions: {
        listTitle: 'As suas ações',
        emptyTitle: 'Conte o que importa para si',
        emptyMessage: 'Adicione até {{max}} ações, como drible ou passe decisivo, e registe-as como qualquer outra.',
        usage: 'Aparecem no registo em direto, nos relatórios, nos mapas de calor, nos gráficos e nos objetivos.',
    },
    actionForm: {
        renameHint: 'As alterações também se aplicam aos jogos já registados.',
        effectiveHint: 'Como um golo ou uma recuperação, nos mapas de calor e na contribuição de cada jogador',
    },
    backup: {
        title: 'Cópia de segurança',
        export: 'Exportar cópia',
        import: 'Importar cópia',
        lastExport: 'Exportada a {{date}}',
        contents: 'Um ficheiro com equipas, jogos e definições',
        unexported_one: '{{count}} jogo terminado está só neste aparelho',
        unexported_other: '{{count}} jogos terminados estão só neste aparelho',
        reminder: 'Faça uma cópia de segurança',
    },
    progress: {
        exporting: 'A preparar a cópia…',
        checking: 'A verificar a cópia…',
        restoring: 'A restaurar a cópia…',
        message: 'Mantenha a aplicação aberta.',
    },
    omissions: {
        title: 'Esta cópia está incompleta',
        message: 'Os itens abaixo não puderam ser lidos e ficarão de fora. Guarde as cópias anteriores.',
        settings: 'Definições e ações personalizadas',
        unnamedSquad: 'Uma equipa',
        squadContents: 'Com todos os jogadores e jogos',
        unnamedMatch: 'Um jogo',
    },
    import: {
        replace: {
            message: 'A cópia de {{date}} substitui todas as equipas, jogos e definições deste aparelho. Não é possível desfazer.',
        },
        restore: {
            title: 'Restaurar esta cópia?',
            message: 'É de {{date}}. As suas definições e ações personalizadas substituem as deste aparelho.',
        },
        backupColumn: 'Cópia',
        fields: { squadCount: 'Equipas', matchCount: 'Jogos' },
        spokenRow: '{{label}}: {{device}} neste aparelho, {{backup}} na cópia',
        newerDeviceMatch: 'Este aparelho tem jogos mais recentes do que a cópia.',
        done: 'Cópia de segurança restaurada',
    },
    failures: {
        export: { title: 'Não foi possível exportar a cópia de segurança' },
        read: {
            title: 'Não foi possível ler a cópia de segurança',
            message: 'O ficheiro não abriu. Guarde-o neste aparelho e tente novamente.',
        },
        restore: {
            title: 'Não foi possível restaurar a cópia de segurança',
            message: 'Os seus dados não foram alterados. Liberte espaço e tente novamente.',
        },
        causes: {
            notBackup: 'Este ficheiro não é uma cópia de segurança do Quinteto. Escolha o ficheiro zip que a aplicação exportou.',
            damaged: 'O ficheiro está danificado. Transfira-o novamente ou escolha outra cópia.',
            tooLarge: 'É demasiado grande. Uma cópia de segurança tem no máximo {{megabytes}} MB.',
        },
    },
};
