import { ScrollView, View } from 'react-native'
import { Button } from '../Button'
import { ListRow } from '../rows'
import { Text } from '../Text'
import { Layer } from './Layer'
import { Panel, Scrim } from './Panel'
import { closePrompt, usePrompt, type Menu, type Question } from './prompts'

const dismiss = () => closePrompt()

const QuestionView = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
}: Question) => (
  <Layer label={title} onClose={dismiss}>
    <View className="flex-1 items-center justify-center px-6 py-16">
      <Scrim onPress={dismiss} />
      <View className="w-full max-w-sm shrink rounded-sheet border border-outline bg-card">
        <ScrollView className="grow-0" contentContainerClassName="gap-2 p-5">
          <Text variant="section" heading={2}>
            {title}
          </Text>
          {message ? <Text>{message}</Text> : null}
          {/* Cancel comes first in focus order, so that a stray Enter confirms nothing. */}
          <View className="flex-col-reverse gap-2 pt-3">
            <Button kind="outline" label={cancelLabel} onPress={dismiss} />
            <Button
              kind={danger ? 'danger' : 'solid'}
              label={confirmLabel}
              onPress={() => closePrompt(true)}
            />
          </View>
        </ScrollView>
      </View>
    </View>
  </Layer>
)

const MenuView = ({ title, items }: Menu) => (
  <Layer label={title} onClose={dismiss}>
    <Panel title={title} onClose={dismiss}>
      <View>
        {items.map(({ label, description, onPress, ...row }, index) => (
          <ListRow
            key={index}
            {...row}
            title={label}
            subtitle={description}
            chevron={false}
            onPress={() => {
              dismiss()
              void onPress()
            }}
          />
        ))}
      </View>
    </Panel>
  </Layer>
)

export function PromptView() {
  const prompt = usePrompt()
  if (!prompt) return null
  return 'menu' in prompt ? <MenuView {...prompt.menu} /> : <QuestionView {...prompt.question} />
}
