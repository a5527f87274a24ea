import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { spacing } from '@/styles/dimensions';

import { Card, type CardProps } from './Card';

/** A Card whose children are rows, with a divider between them. */
export function ListCard({ children, ...cardProps }: Omit<CardProps, 'style'>): ReactElement {
    const rows = Children.toArray(children).filter(isValidElement);
    return (
        <Card style={[styles.card, cardProps.title === undefined && styles.untitledCard]} {...cardProps}>
            <View>
                {rows.map((row, index) => (
                    <Fragment key={row.key}>
                        {index > 0 && <Divider bold />}
                        {row}
                    </Fragment>
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingBottom: spacing.xs, gap: spacing.xs },
    untitledCard: { paddingTop: spacing.xs },
});
