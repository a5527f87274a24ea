export const share = {
    matchTitle: 'Share match',
    cardTitle: 'Share feedback card',
    summaryButton: 'Share as image or PDF',
    buttons: { png: 'Share image', pdf: 'Share PDF' },
    matchHint: 'The image is shared as you see it. The PDF is the full report, with every feedback card.',
    cardHint: 'The image is shared as you see it. It shows no other player.',
    failures: {
        png: 'The image could not be shared. Nothing was lost. Check the free space on this phone and try again.',
        pdf: 'The PDF could not be shared. Nothing was lost. Check the free space on this phone and try again.',
    },
};
