import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { Section, Sheet, Text } from '@/components/ui'

interface ExplainedProps {
  title: string
  /** How each figure in the section is computed, by the figure's name. */
  methods: Record<string, string>
  children: ReactNode
}

export function Explained({ title, methods, children }: ExplainedProps) {
  const [open, setOpen] = useState(false)
  return (
    <Section
      title={title}
      action={{
        label: `${title}: how it’s computed`,
        text: 'Explain',
        icon: 'info',
        onPress: () => setOpen(true),
      }}
    >
      {children}
      <Sheet visible={open} title="How it’s computed" onClose={() => setOpen(false)}>
        {Object.entries(methods).map(([figure, method]) => (
          <View key={figure} className="gap-1">
            <Text variant="label" heading={3}>
              {figure}
            </Text>
            <Text>{method}</Text>
          </View>
        ))}
      </Sheet>
    </Section>
  )
}
