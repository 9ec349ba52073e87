import { useImperativeHandle } from 'react';
import { ScrollView } from 'react-native';

/** The library's own mock never calls onClose, on which every sheet's result depends. */
export default function BottomSheet({ ref, onClose, children }) {
    useImperativeHandle(ref, () => ({ close: onClose }));
    return children;
}

export const BottomSheetScrollView = ScrollView;
