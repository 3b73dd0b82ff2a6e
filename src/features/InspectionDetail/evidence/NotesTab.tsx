import { MAX_PHOTO_COUNT, SPACING } from '@placard/core'
import { useRouter } from 'expo-router'
import NotebookPen from 'lucide-react-native/icons/notebook-pen'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { EmptyState } from '@/components/EmptyState'
import { SectionLabel } from '@/components/SectionLabel'
import { Text } from '@/components/Text'
import { CONTENT_COLUMN } from '@/constants/theme'
import { useServices } from '@/services'

import type { InspectionProps } from '../InspectionLoader'
import { getPhotoHref } from '../routes'
import { getTimeline, type TimelineItem } from './getTimeline'
import { NoteSheet } from './NoteSheet'
import { NoteCard, PhotoCard } from './TimelineCards'

export function NotesTab({ detail, isEditable }: InspectionProps): ReactElement {
  const { inspection, settings } = detail
  const router = useRouter()
  const insets = useSafeAreaInsets()
  const timeline = getTimeline(inspection, useServices().clock.now())
  const [editedNoteId, setEditedNoteId] = useState<string | null>(null)
  const editedNote = inspection.notes.find(note => note.id === editedNoteId)
  const listRef = useRef<FlatList>(null)
  const newestEntryId = timeline[0]?.id

  useEffect(() => {
    if (newestEntryId) listRef.current?.scrollToOffset({ offset: 0 })
  }, [newestEntryId])

  const photoCount = (
    <Text variant="secondary" color="textSecondary">
      {`${inspection.photos.length} of ${MAX_PHOTO_COUNT} photos`}
    </Text>
  )

  function renderItem({ item, index }: { item: TimelineItem; index: number }): ReactElement {
    return (
      <View style={styles.item}>
        {item.dayLabel ? <SectionLabel label={item.dayLabel} trailing={index === 0 ? photoCount : null} /> : null}
        {item.kind === 'photo' ? (
          <PhotoCard
            detail={detail}
            photo={item.photo}
            isEditable={isEditable}
            onPress={() => router.navigate(getPhotoHref(inspection.id, item.id))}
          />
        ) : (
          <NoteCard
            detail={detail}
            note={item.note}
            onPress={isEditable && item.note.authorId === settings.user.id ? () => setEditedNoteId(item.id) : undefined}
          />
        )}
      </View>
    )
  }

  return (
    <>
      <FlatList
        ref={listRef}
        data={timeline}
        renderItem={renderItem}
        initialNumToRender={6}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: SPACING.lg + insets.bottom }]}
        ListEmptyComponent={
          <EmptyState
            icon={NotebookPen}
            title="No notes or photos"
            message={
              isEditable
                ? 'They stay with the agency. The owner sees only photos that you link to a violation.'
                : 'None have been added to this inspection.'
            }
          />
        }
      />
      {editedNote && isEditable ? <NoteSheet note={editedNote} onClose={() => setEditedNoteId(null)} /> : null}
    </>
  )
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  item: { gap: SPACING.sm, paddingBottom: 10 }
})
