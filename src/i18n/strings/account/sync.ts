import { defineStrings } from '../../defineStrings';

export const sync = defineStrings({
    status: {
        off: ['Sync is off', 'Sin sincronización', 'Sem sincronização'],
        syncing: ['Syncing…', 'Sincronizando…', 'Sincronizando…'],
        offline: [
            'Sync needs a connection',
            'Conéctate para sincronizar',
            'Conecte-se para sincronizar',
        ],
        storage: [
            "Couldn't sync. Free up space on this phone",
            'No se pudo sincronizar. Libera espacio en el teléfono',
            'Não foi possível sincronizar. Libere espaço no celular',
        ],
        failed: [
            "Couldn't sync. Trying again soon",
            'No se pudo sincronizar. Se reintentará pronto',
            'Não foi possível sincronizar. Nova tentativa em breve',
        ],
        partial: ['Partly synced', 'Sincronizado en parte', 'Sincronizado em parte'],
        synced: ['Everything is synced', 'Todo sincronizado', 'Tudo sincronizado'],
    },
    offHint: [
        'Changes are saved only on this phone',
        'Los cambios solo se guardan en este teléfono',
        'As alterações ficam só neste celular',
    ],
    syncNow: ['Sync now', 'Sincronizar ahora', 'Sincronizar agora'],
    syncedAt: [
        'Last synced {{date}}, {{time}}',
        'Última vez: {{date}}, {{time}}',
        'Última vez: {{date}}, {{time}}',
    ],
    waiting_one: ['1 change to send', '1 cambio por enviar', '1 alteração para enviar'],
    waiting_other: [
        '{{count, number}} changes to send',
        '{{count, number}} cambios por enviar',
        '{{count, number}} alterações para enviar',
    ],
    refused_one: [
        '1 item is only on this phone: it is too large, or your cloud space is full.',
        '1 elemento solo está en este teléfono: es demasiado grande o tu espacio en la nube está lleno.',
        '1 item está só neste celular: ele é grande demais ou seu espaço na nuvem está cheio.',
    ],
    refused_other: [
        '{{count, number}} items are only on this phone: they are too large, or your cloud space is full.',
        '{{count, number}} elementos solo están en este teléfono: son demasiado grandes o tu espacio en la nube está lleno.',
        '{{count, number}} itens estão só neste celular: são grandes demais ou seu espaço na nuvem está cheio.',
    ],
    unread: [
        'Update Repique to see everything from your other phones.',
        'Actualiza Repique para ver todo lo de tus otros teléfonos.',
        'Atualize o Repique para ver tudo dos seus outros celulares.',
    ],
});

export const restore = defineStrings({
    running: ['Restoring your data', 'Restaurando tus datos', 'Restaurando seus dados'],
    runningHint: [
        'You can use Repique in the meantime.',
        'Puedes usar Repique mientras tanto.',
        'Você pode usar o Repique enquanto isso.',
    ],
    done: ['Your data is back', 'Recuperaste tus datos', 'Seus dados estão de volta'],
    doneHint: [
        'Routines, workouts and meals are on this phone.',
        'Tus rutinas, entrenamientos y comidas ya están en este teléfono.',
        'Rotinas, treinos e refeições já estão neste celular.',
    ],
    ownVideos: [
        'Your own videos are not included: they stay on the phone that recorded them. To move them, save a backup with videos there.',
        'Tus videos no se incluyen: se quedan en el teléfono que los grabó. Para traerlos, guarda allí una copia con videos.',
        'Seus vídeos não estão incluídos: eles ficam no celular que os gravou. Para trazê-los, salve lá um backup com vídeos.',
    ],
    hide: ['Continue in the background', 'Seguir en segundo plano', 'Continuar em segundo plano'],
});
